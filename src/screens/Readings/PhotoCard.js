import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  AppText,
  Banner,
  FieldError,
  Row,
  SectionCard,
  TextButton,
} from '../../components';
import { colors, radii } from '../../constants';

/** picker is the result of usePhotoPicker. */
export default function PhotoCard({ picker, error }) {
  const { t } = useTranslation();
  const { photo, notice } = picker;
  return (
    <SectionCard title={t('readings.photo.title')} icon="camera-outline">
      {photo ? (
        <>
          <Image
            accessible
            accessibilityIgnoresInvertColors
            accessibilityLabel={t('readings.photo.label')}
            source={{ uri: photo.uri }}
            style={styles.photo}
          />
          <FieldError message={error} />
          <TextButton
            icon="close"
            label={t('readings.photo.remove')}
            onPress={picker.removePhoto}
          />
        </>
      ) : (
        <>
          <AppText variant="label" color={colors.textSecondary}>
            {t('readings.photo.hint')}
          </AppText>
          {notice && <Banner {...notice} />}
          <Row isSpread>
            <TextButton
              icon="camera-outline"
              label={t('readings.photo.take')}
              onPress={picker.takePhoto}
            />
            <TextButton
              icon="image-outline"
              label={t('readings.photo.choose')}
              onPress={picker.choosePhoto}
            />
          </Row>
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.input, height: 180 },
});
