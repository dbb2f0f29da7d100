import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';
import { useFolder, useSharedFolders, useSubfolders } from '../../../api/documents';
import { isRefusal } from '../../../api/errors';
import { useWorkspace } from '../../../auth/session';
import { IconButton, QueryState } from '../../../components/ui';
import { useFileDrop } from '../../../platform/fileDrop';
import { folderName } from '../places';
import { TreeRow } from './TreeRow';

const BRANCHES_AT_ONCE = 50;

// The folders opened or closed by hand, by id. Each screen draws its own tree, and all must look alike.
const useToggled = create(() => ({}));

function Branches({ folders, depth, tree }) {
  const { t } = useTranslation();
  const [count, setCount] = useState(BRANCHES_AT_ONCE);
  const shown = folders.filter(({ id }, index) => id !== tree.hiddenId && (index < count || tree.trail.includes(id)));
  return (
    <>
      {shown.map((folder) => (
        <Branch key={folder.id} folder={folder} depth={depth} tree={tree} />
      ))}
      {folders.length > count && (
        <TreeRow
          label={t('andMore', { count: folders.length - count })}
          icon="dots-horizontal"
          depth={depth}
          onPress={() => setCount(count + BRANCHES_AT_ONCE)}
        />
      )}
    </>
  );
}

function Branch({ folder, depth, tree }) {
  const { t } = useTranslation('documents');
  const toggled = useToggled((byId) => byId[folder.id]);
  const isOpen = toggled ?? (folder.isRoot || tree.trail.includes(folder.id));
  const isLeaf = folder.hasSubfolders === false;
  const subfolders = useSubfolders(isOpen && !isLeaf ? folder.id : null);
  const drop = useFileDrop((files) => tree.onDropFiles(files, folder), Boolean(tree.onDropFiles) && folder.can.edit);
  const current = tree.trail.at(-1) === folder.id;
  const name = folderName(folder);

  return (
    <>
      <TreeRow
        label={name}
        icon={current ? 'folder-open' : 'folder-outline'}
        depth={depth}
        current={current}
        lit={drop.hovering}
        dropRef={drop.ref}
        disabled={tree.canPick?.(folder) === false}
        onPress={() => tree.onPick(folder)}
      >
        {!isLeaf && !folder.isRoot && (
          <IconButton
            label={t('subfoldersOf', { name })}
            icon={isOpen ? 'chevron-down' : 'chevron-right'}
            aria-expanded={isOpen}
            busy={subfolders.isLoading}
            onPress={() => useToggled.setState({ [folder.id]: !isOpen })}
          />
        )}
      </TreeRow>
      {isOpen && <Branches folders={subfolders.items} depth={depth + 1} tree={tree} />}
    </>
  );
}

/** Every folder that the user may read, loaded a level at a time. It opens down to `current`, a folder with its path. */
export function FolderTree({ current, ...options }) {
  const root = useFolder(useWorkspace().rootFolderId);
  const shared = useSharedFolders();
  const tree = { ...options, trail: current ? [...current.path, current].map(({ id }) => id) : [] };
  return (
    <View>
      {!isRefusal(root.error) && (
        <QueryState query={root} rows={2}>
          {(folder) => <Branch folder={folder} depth={0} tree={tree} />}
        </QueryState>
      )}
      <Branches folders={shared.items} depth={0} tree={tree} />
    </View>
  );
}
