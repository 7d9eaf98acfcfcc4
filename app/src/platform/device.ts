export type Unsubscribe = () => void;

/** `wifi` includes Ethernet, and `cellular` includes every connection of unknown type. */
export type NetworkType = 'wifi' | 'cellular' | 'none';

export interface Network {
  getType(): Promise<NetworkType>;
  subscribe(listener: (type: NetworkType) => void): Unsubscribe;
}

/** `inactive` is an iOS state: the app is visible in the app switcher or below a system dialog. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Haptics {
  playSelectionTick(): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}
