import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { selectSnackbarMessage, snackbarDismissed } from '../../store/slices/snackbarSlice';

const DURATION_MS = 5000;

export default function SnackbarHost() {
  const dispatch = useDispatch();
  const message = useSelector(selectSnackbarMessage);
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={message}
      visible
      duration={DURATION_MS}
      onDismiss={() => dispatch(snackbarDismissed())}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar and the main action of a screen, and lets touches through to what it covers.
  wrapper: { bottom: 76, pointerEvents: 'none' },
  snackbar: { borderRadius: RADIUS.tile },
});
