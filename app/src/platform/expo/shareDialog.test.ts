import { Platform, Share } from 'react-native';
import { shareDialog } from './shareDialog';

it('shares a URL in the field that the system reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareDialog.shareUrl('https://drive.test/s/a');
  expect(share).toHaveBeenCalledWith({
    [Platform.OS === 'ios' ? 'url' : 'message']: 'https://drive.test/s/a',
  });
});
