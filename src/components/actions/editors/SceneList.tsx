import { useTranslation } from 'react-i18next';
import { useComputerQuery } from '../../../hooks/useComputerQuery';
import { createSceneAction } from '../../../utils/actions/scenes';
import ChoiceList from './ChoiceList';
import type { EditorProps } from './types';

const SceneList = ({ draft, onChange }: EditorProps) => {
  const { t } = useTranslation();
  const query = useComputerQuery('scenes');
  const scenes = query.result?.ok ? query.result.data : [];
  return (
    <ChoiceList
      placeholder={t('actions.scene.search')}
      choices={scenes.map(scene => ({
        action: createSceneAction(scene),
        subtitle: '',
      }))}
      source={{
        ...query,
        emptyTitle: t('actions.scene.empty'),
        typeHint: t('actions.scene.typeHint'),
      }}
      draft={draft}
      parseEntry={createSceneAction}
      onChange={onChange}
    />
  );
};

export default SceneList;
