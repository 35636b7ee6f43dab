import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { describeFailure } from '../../i18n/describeFailure';
import type { ToneName } from '../../utils/tokens';
import { describeProblem } from './describeStep';
import type { RowState } from './rowStates';
import StepStatusIcon from './StepStatusIcon';

interface StepCardLayoutProps {
  icon: LucideIcon;
  tone: ToneName;
  name: string;
  state: RowState;
  /** An `else` or an `end` does nothing itself, so it has no tile and no status. */
  isDelimiter?: boolean;
  children: ReactNode;
}

const TILE_SIZE = 34;

const StepCardLayout = ({
  icon,
  tone,
  name,
  state,
  isDelimiter,
  children,
}: StepCardLayoutProps) => {
  const { t } = useTranslation();
  const { index, status, problemKind, failure } = state;
  return (
    <>
      {isDelimiter ? (
        <View style={styles.delimiterIcon}>
          <Icon icon={icon} tone={tone} size={18} />
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={TILE_SIZE} />
      )}
      <View style={styles.labels}>
        <Text variant="section" tone={tone} numberOfLines={1}>
          {t('macros.editor.stepLabel', { number: index + 1, name })}
        </Text>
        {children}
        {problemKind && (
          <Text variant="caption" tone="warning">
            {describeProblem(t, problemKind)}
          </Text>
        )}
        {failure && (
          <Text variant="caption" tone="danger">
            {describeFailure(t, failure)}
          </Text>
        )}
      </View>
      {problemKind && <Icon icon={TriangleAlert} size={18} tone="warning" />}
      {status !== 'pending' && !isDelimiter && (
        <StepStatusIcon status={status} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  delimiterIcon: { width: TILE_SIZE, alignItems: 'center' },
  labels: { flex: 1, alignItems: 'flex-start', gap: 3 },
});

export default StepCardLayout;
