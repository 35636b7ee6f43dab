import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { SPACING } from '../../constants/design';
import { useAppSelector } from '../../hooks/useAppSelector';
import { describeLayoutApps } from '../../i18n/describeLayout';
import {
  selectBuiltInLayouts,
  selectUserLayouts,
} from '../../store/layouts/selectors';
import type { Layout } from '../../types/layout';
import { findCompetingLayouts } from '../../utils/layouts/layoutApps';

interface UsageCaptionProps {
  layout: Layout;
}

/** Says which apps will use the layout, and which layout it will take them from. */
const UsageCaption = ({ layout }: UsageCaptionProps) => {
  const { t } = useTranslation();
  const builtInLayouts = useAppSelector(selectBuiltInLayouts);
  const [competitor] = findCompetingLayouts(
    layout,
    useAppSelector(selectUserLayouts),
  );
  const usage = describeLayoutApps(t, layout, builtInLayouts);
  const isReplacingBuiltIn =
    findCompetingLayouts(layout, builtInLayouts).length > 0;
  const text = isReplacingBuiltIn
    ? t('layoutEditor.insteadOfBuiltIn', { usage })
    : usage;
  return (
    <Text
      variant="caption"
      tone={competitor ? 'warning' : 'secondary'}
      numberOfLines={2}
      style={styles.caption}
    >
      {competitor
        ? t('layoutEditor.insteadOf', { usage, name: competitor.name })
        : text}
    </Text>
  );
};

const styles = StyleSheet.create({
  caption: { alignSelf: 'flex-start', paddingHorizontal: SPACING.gutter },
});

export default UsageCaption;
