import FileBraces from 'lucide-react-native/icons/file-braces';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { useComputerQuery } from '../../hooks/useComputerQuery';
import type { PluginSource } from '../../types/plugin';
import QueryContent from './QueryContent';

interface FileListProps {
  onSelect(source: PluginSource): void;
}

/** The JSON files in the computer's Downloads directory. */
const FileList = ({ onSelect }: FileListProps) => {
  const { t } = useTranslation();
  const query = useComputerQuery('pluginFiles');

  const renderFiles = (fileNames: string[]) =>
    fileNames.length === 0 ? (
      <EmptyState icon={FolderOpen} title={t('plugins.install.noFiles')} />
    ) : (
      fileNames.map(file => (
        <ListRow
          key={file}
          title={file}
          icon={FileBraces}
          tone="blue"
          onPress={() => onSelect({ file })}
        />
      ))
    );

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t('plugins.install.fileHint')}
      </Text>
      <QueryContent {...query}>{renderFiles}</QueryContent>
      {query.result?.ok && (
        <Button
          variant="outlined"
          icon={RefreshCw}
          label={t('plugins.install.refresh')}
          onPress={query.reload}
        />
      )}
    </>
  );
};

export default FileList;
