import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { selectMacros } from '../../../store/macros/selectors';
import Chip from '../../Chip';
import ChipGroup from '../../ChipGroup';
import ChoiceList from './ChoiceList';
import EmptyLibrary from './EmptyLibrary';
import type { KindEditorProps } from './types';

const MacroList = ({ draft, onChange, onCreateMacro }: KindEditorProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const macros = useAppSelector(selectMacros);
  if (macros.length === 0) {
    return <EmptyLibrary kind="macro" onAdd={onCreateMacro} />;
  }
  const editMacro = (macroId: string) =>
    navigation.navigate('MacroEditor', { macroId });
  return (
    <ChoiceList
      placeholder={t('actions.macro.search')}
      choices={macros.map(({ id }) => ({
        action: { kind: 'macro', payload: { macroId: id } },
        subtitle: '',
      }))}
      header={
        <ChipGroup>
          <Chip label={t('actions.macro.open')} onPress={onCreateMacro} />
          {draft?.kind === 'macro' &&
            macros.some(({ id }) => id === draft.payload.macroId) && (
              <Chip
                label={t('actions.macro.edit')}
                onPress={() => editMacro(draft.payload.macroId)}
              />
            )}
        </ChipGroup>
      }
      draft={draft}
      onChange={onChange}
    />
  );
};

export default MacroList;
