import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { useEffect } from 'react';
import { createRoot } from 'react-dom/client';
import { useDispatch } from 'react-redux';
import App from '../../App';
import { signIn, signOut } from '../../src/services/sessionApi';
import { createPreviewDevice, createPreviewPlatform } from './createPreviewPlatform';
import { startBackgroundTasks } from './backgroundTasks';
import { applyTextScale } from './textScale';

const device = createPreviewDevice();
const platform = createPreviewPlatform(device);

/** Publishes `window.preview` for the control panel and the end-to-end tests. */
function PreviewBridge() {
  const dispatch = useDispatch();
  useEffect(() => {
    window.preview = {
      device,
      signIn: credentials => dispatch(signIn(credentials)),
      signOut: () => dispatch(signOut()),
    };
    window.parent.dispatchEvent(new Event('previewready'));
  }, [dispatch]);
  return null;
}

document.fonts.add(await new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`).load());
applyTextScale(device.state.fontScale);
startBackgroundTasks(platform);
createRoot(document.getElementById('root')).render(
  <App platform={platform}>
    <PreviewBridge />
  </App>,
);
