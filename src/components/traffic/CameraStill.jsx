import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../../config/constants';
import { RADIUS, SPACING } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import useNow from '../../hooks/useNow';
import { cameraApi } from '../../services/cameraApi';
import { selectIsAppActive, selectIsOnline } from '../../store/slices/deviceSlice';
import NoticeBanner from '../common/NoticeBanner';
import StateMessage from '../common/StateMessage';
import StatusTag from '../common/StatusTag';

const RELOAD_INTERVAL_MS = MINUTE_MS;
const MAX_CURRENT_AGE_MS = 15 * MINUTE_MS;

function StillTimeTag({ still }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const timeMs = still.takenAtMs ?? still.loadedAtMs;
  const isOutdated = useNow() - timeMs > MAX_CURRENT_AGE_MS;
  const currentKey = still.takenAtMs ? 'traffic.camera.takenAt' : 'traffic.camera.loadedAt';
  return (
    <StatusTag
      icon={isOutdated ? 'alert' : 'clock-outline'}
      tone={isOutdated ? 'warning' : 'primary'}
      label={t(isOutdated ? 'traffic.camera.outdated' : currentKey, { time: formatDateTime(timeMs) })}
      style={styles.timeTag}
    />
  );
}

/** The camera's still, reloaded every minute while it is visible. Give it the camera's ID as its `key`. */
export default function CameraStill({ camera }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  const isAppActive = useSelector(selectIsAppActive);
  const isVisible = useIsFocused() && isAppActive;
  const query = cameraApi.useGetCameraStillQuery(camera.imageUrl, {
    skip: !isVisible,
    pollingInterval: RELOAD_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  const [decodedStill, setDecodedStill] = useState(null);
  const [brokenStill, setBrokenStill] = useState(null);
  const isBroken = Boolean(query.data) && query.data === brokenStill;
  const hasFailed = query.isError || isBroken;
  // The previous still stays underneath until the next one is decoded, so that the view never flickers.
  const stills = [...new Set([decodedStill, !isBroken && query.data])].filter(Boolean);

  if (hasFailed && stills.length === 0) {
    return (
      <StateMessage
        icon={isOnline ? 'cctv-off' : 'cloud-off-outline'}
        title={t(isOnline ? 'traffic.camera.brokenTitle' : 'common.errorTitles.offline')}
        text={t('traffic.camera.brokenText')}
        actionLabel={t('common.retry')}
        onAction={query.refetch}
        isPlain
      />
    );
  }
  return (
    <>
      <View style={[styles.frame, { backgroundColor: colors.outlineVariant }]}>
        {stills.length === 0 && <ActivityIndicator aria-label={t('common.loading')} />}
        {stills.map(still => (
          <Image
            key={still.loadedAtMs}
            source={{ uri: still.uri }}
            accessible
            accessibilityLabel={t('traffic.camera.still', { name: camera.name })}
            resizeMode="contain"
            fadeDuration={0}
            onLoad={() => still === query.data && setDecodedStill(still)}
            onError={() => setBrokenStill(still)}
            style={StyleSheet.absoluteFill}
          />
        ))}
        {stills.length > 0 && <StillTimeTag still={stills[stills.length - 1]} />}
      </View>
      {hasFailed && (
        <NoticeBanner
          text={t('traffic.camera.reloadFailed')}
          actionLabel={t('common.reload')}
          onAction={query.refetch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, justifyContent: 'center', borderRadius: RADIUS.tile, overflow: 'hidden' },
  timeTag: { position: 'absolute', left: SPACING.sm, bottom: SPACING.sm, maxWidth: '94%' },
});
