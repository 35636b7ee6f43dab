import { useIsFocused, useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/Notice';
import { useAppSelector } from '../../hooks/useAppSelector';
import GridCell from './GridCell';

/** Offers to continue each draft that the editor held when the app ended. */
const DraftNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // While the editor covers the list, its draft is not an interrupted one.
  const drafts = useAppSelector(state =>
    isFocused ? state.macroDrafts : null,
  );
  return Object.values(drafts ?? {}).map(({ id, name }) => (
    <GridCell key={id} columnCount={1}>
      <Notice
        icon={Pencil}
        message={t('macros.list.draft', { name: name || t('macros.untitled') })}
        action={{
          label: t('macros.list.continue'),
          onPress: () => navigation.navigate('MacroEditor', { macroId: id }),
        }}
      />
    </GridCell>
  ));
};

export default DraftNotices;
