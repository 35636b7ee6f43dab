import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../../SegmentedControl';
import LaunchAppList from './LaunchAppList';
import type { EditorProps } from './types';
import WebAddressField from './WebAddressField';

const LaunchEditor = (props: EditorProps) => {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  const [isWebsite, setIsWebsite] = useState(
    draft !== null && 'url' in draft.payload,
  );

  const handleTabChange = (isWebsiteTab: boolean) => {
    if (isWebsiteTab !== isWebsite) {
      setIsWebsite(isWebsiteTab);
      onChange(null);
    }
  };

  return (
    <>
      <SegmentedControl
        label={t('actions.launch.type')}
        options={[
          { value: false, label: t('actions.launch.app') },
          { value: true, label: t('actions.launch.website') },
        ]}
        value={isWebsite}
        onChange={handleTabChange}
      />
      {isWebsite ? (
        <WebAddressField {...props} />
      ) : (
        <LaunchAppList {...props} />
      )}
    </>
  );
};

export default LaunchEditor;
