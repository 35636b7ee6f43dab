import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonRow from '../../components/ButtonRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import { formatNameList } from '../../i18n/describeLayout';
import type { GridSize, Layout } from '../../types/layout';
import { resizeGrid, type GridResize } from '../../utils/layouts/layoutEdits';
import { getControlName } from './describeControl';
import GridStepper from './GridStepper';

interface GridSizeFieldProps {
  layout: Layout;
  onChange(layout: Layout): void;
}

/** Asks before a smaller grid removes a control. */
const GridSizeField = ({ layout, onChange }: GridSizeFieldProps) => {
  const { t } = useTranslation();
  const [proposal, setProposal] = useState<GridResize>({
    layout,
    droppedControls: [],
  });
  const [isConfirming, setIsConfirming] = useState(false);

  const handleResize = (changes: Partial<GridSize>) => {
    const resize = resizeGrid(layout, { ...layout, ...changes });
    if (resize.droppedControls.length === 0) {
      onChange(resize.layout);
    } else {
      setProposal(resize);
      setIsConfirming(true);
    }
  };
  const handleConfirm = () => {
    setIsConfirming(false);
    onChange(proposal.layout);
  };

  const names = proposal.droppedControls.map(control =>
    getControlName(t, control),
  );
  return (
    <>
      <ButtonRow>
        <GridStepper
          dimension="rows"
          count={layout.rows}
          onChange={rows => handleResize({ rows })}
        />
        <GridStepper
          dimension="cols"
          count={layout.cols}
          onChange={cols => handleResize({ cols })}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('layoutEditor.shrink.title')}
        message={t('layoutEditor.shrink.message', {
          names: formatNameList(t, names),
        })}
        confirmLabel={t('layoutEditor.shrink.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};

export default GridSizeField;
