import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Caption, Icon, Row, ScalePressable } from '../../components';
import { colors, radii, spacing } from '../../constants';
import { useFormat } from '../../i18n/useFormat';
import MessageImage from './MessageImage';

const STATUS_ICONS = {
  queued: { name: 'clock-outline', color: colors.textSecondaryOnDark },
  sent: { name: 'check', color: colors.textSecondaryOnDark },
  read: { name: 'check-all', color: colors.gold },
  rejected: { name: 'alert-circle-outline', color: colors.errorOnDark },
};

export default function Bubble({ row, onPressImage }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { sender, body, imagePath, sentAt, status, queueItem } = row;
  const isOwn = sender === 'customer';
  const captionParts = [
    !queueItem && formatDate(sentAt, 'time'),
    status && t(`chat.status.${status}`),
  ];

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.reply]}>
      {(imagePath || queueItem?.hasPhoto) && (
        <ScalePressable
          accessibilityLabel={t('chat.enlargePhoto')}
          onPress={() => onPressImage(row)}
          style={styles.thumbnail}
        >
          {/* The key keeps a recycled row from showing its previous image. */}
          <MessageImage key={row.key} row={row} resizeMode="cover" />
        </ScalePressable>
      )}
      {body !== '' && (
        <AppText
          selectable
          accessibilityLabel={t(`chat.spoken.${sender}`, { text: body })}
          color={isOwn ? colors.textOnDark : colors.text}
        >
          {body}
        </AppText>
      )}
      <Row gap={spacing.xs} style={styles.caption}>
        <Caption
          color={isOwn ? colors.textSecondaryOnDark : colors.textSecondary}
        >
          {captionParts.filter(Boolean).join(' · ')}
        </Caption>
        {status && <Icon size={14} {...STATUS_ICONS[status]} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radii.card,
    gap: 2,
    maxWidth: '84%',
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  own: {
    alignSelf: 'flex-end',
    backgroundColor: colors.navy,
    borderBottomRightRadius: spacing.xs,
  },
  reply: {
    alignSelf: 'flex-start',
    backgroundColor: colors.white,
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.cardBorder,
    borderWidth: 1,
  },
  thumbnail: {
    backgroundColor: colors.charcoal,
    borderRadius: radii.input,
    height: 156,
    marginVertical: spacing.xs,
    minWidth: 208,
    overflow: 'hidden',
  },
  caption: { alignSelf: 'flex-end' },
});
