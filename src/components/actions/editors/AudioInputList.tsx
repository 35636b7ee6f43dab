import { useTranslation } from 'react-i18next';
import { useComputerQuery } from '../../../hooks/useComputerQuery';
import type { Action } from '../../../types/action';
import ChoiceList from './ChoiceList';
import type { EditorProps } from './types';

interface AudioInputListProps extends EditorProps {
  command: 'toggleMute' | 'volume';
}

/** OBS resolves these two itself, so they can be chosen without its list. */
const DEFAULT_INPUTS = ['mic', 'desktop'];

const AudioInputList = ({ command, draft, onChange }: AudioInputListProps) => {
  const { t } = useTranslation();
  const query = useComputerQuery('audioInputs');
  const inputs = query.result?.ok
    ? query.result.data
    : DEFAULT_INPUTS.map(input => ({ input, name: undefined }));
  const createAction = (input: string): Action => ({
    kind: 'scene',
    payload: { command, input },
  });
  const detail = t(`actions.audio.${command}`);

  return (
    <ChoiceList
      placeholder={t('actions.audio.search')}
      choices={inputs.map(({ input, name }) => ({
        action: createAction(input),
        subtitle:
          name && DEFAULT_INPUTS.includes(input)
            ? `${detail} · ${name}`
            : detail,
      }))}
      source={{
        ...query,
        emptyTitle: t('actions.audio.empty'),
        typeHint: t('actions.scene.typeHint'),
      }}
      draft={draft}
      parseEntry={name => createAction(`input:${name}`)}
      onChange={onChange}
    />
  );
};

export default AudioInputList;
