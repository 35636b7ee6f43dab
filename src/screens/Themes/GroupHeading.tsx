import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import type { GalleryGroup } from './galleryRows';
import SyncCaption from './SyncCaption';

interface GroupHeadingProps {
  group: GalleryGroup;
}

const GroupHeading = ({ group }: GroupHeadingProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {t(`themes.group.${group}`)}
      </Text>
      {group === 'yours' ? (
        <SyncCaption />
      ) : (
        <Text variant="caption" tone="secondary">
          {t(`themes.tagline.${group}`)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
});

export default GroupHeading;
