import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../components';
import { KIND_ICONS } from './deviceDisplay';

export default function DeviceBenefits() {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {Object.entries(KIND_ICONS).map(([kind, icon]) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`devices.benefits.${kind}.title`)}
          caption={t(`devices.benefits.${kind}.caption`)}
        />
      ))}
    </ListGroup>
  );
}
