export * from './ChoiceChips';
