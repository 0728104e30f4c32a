import type { ReactNode } from 'react';

import { SaveButton } from './SaveButton';
import type { SaveState } from './useSaveForm';
import { RouteSheet, type RouteSheetProps } from '../common/RouteSheet';

interface FormSheetProps extends Omit<RouteSheetProps, 'footer'> {
  saveState: SaveState;
  saveLabel: string;
  /** Replaces the save button while `saveState.isConfirming`. */
  confirmation?: ReactNode;
}

export function FormSheet({ saveState, saveLabel, confirmation, ...sheetProps }: FormSheetProps) {
  return (
    <RouteSheet
      {...sheetProps}
      hasUnsavedChanges={saveState.isDirty || sheetProps.hasUnsavedChanges}
      footer={
        saveState.isConfirming ? confirmation : <SaveButton label={saveLabel} state={saveState} />
      }
    />
  );
}
