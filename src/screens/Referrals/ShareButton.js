import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Caption, Card, Sheet } from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { showToast } from '../../utils/toasts';
import { useAsyncAction } from '../../utils/useAsyncAction';

/** Shows the invitation in a sheet, and from there opens the system's share sheet. */
export default function ShareButton({ referralCode, referralUrl }) {
  const { t } = useTranslation();
  const { copyText, shareText } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const message = t('referrals.share.message', { referralCode, referralUrl });

  const [shareMessage, isSharing] = useAsyncAction(async () => {
    await shareText(message);
    setIsOpen(false);
  });

  function copyLink() {
    copyText(referralUrl);
    showToast(t('referrals.share.linkCopied'));
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant="gold"
        label={t('referrals.share.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('referrals.share.title')}
        onClose={() => setIsOpen(false)}
      >
        <Card>
          <AppText variant="label">{message}</AppText>
        </Card>
        <Caption>{t('referrals.share.privacy')}</Caption>
        <Button
          icon="share-variant-outline"
          label={t('referrals.share.send')}
          isBusy={isSharing}
          onPress={shareMessage}
        />
        <Button
          variant="outlined"
          icon="link-variant"
          label={t('referrals.share.copyLink')}
          onPress={copyLink}
        />
      </Sheet>
    </>
  );
}
