import { useState } from 'react';
import { useFolder } from '../../../api/documents';
import { FieldFrame, OpenerBox, useField } from '../../../components/ui';
import { folderName } from '../places';
import { FolderDialog } from './FolderDialog';

/** The id of a folder that the user may add to. */
export function FolderField(props) {
  const { value, onChange, ...field } = useField(props);
  const [choosing, setChoosing] = useState(false);
  const folder = useFolder(value).data;

  function pick({ id }) {
    setChoosing(false);
    onChange(id);
  }
  return (
    <FieldFrame label={field.label} error={field.error}>
      <OpenerBox icon="chevron-down" text={folder && folderName(folder)} onPress={() => setChoosing(true)} {...field} />
      {choosing && (
        <FolderDialog
          title={field.label}
          current={folder}
          canPick={({ can }) => can.edit}
          onPick={pick}
          onClose={() => setChoosing(false)}
        />
      )}
    </FieldFrame>
  );
}
