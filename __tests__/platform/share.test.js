import { nativeModules } from './support/nativeModules';
import { share } from '../../src/platform/share';

it('shares a file with its text encoded as UTF-8', async () => {
  nativeModules.RNShare.open.mockResolvedValue({ success: true, message: '' });

  await share.shareFile({ fileName: 'wegwart.json', content: '{"city":"Mödling €"}' });

  const [{ filename, urls }] = nativeModules.RNShare.open.mock.calls[0];
  expect(filename).toBe('wegwart.json');
  expect(Buffer.from(urls[0].split(',')[1], 'base64').toString()).toBe('{"city":"Mödling €"}');
});
