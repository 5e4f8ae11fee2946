import { zodResolver } from '@hookform/resolvers/zod';
import { groupInput, TEXT_LIMITS, type Group } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { PhotoField } from '../../components/photos/PhotoField.tsx';
import { saveGroup, useGroup } from '../../hooks/useGroups.ts';
import { useChosenPhotos } from '../../hooks/useChosenPhotos.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { newId } from '../../services/ids.ts';

const resolver = zodResolver(groupInput.pick({ name: true, description: true }));

function GroupForm({ group }: { group?: Group }): ReactElement {
  const [id] = useState(group?.id ?? newId);
  const { photos, setPhotos, isChanged } = useChosenPhotos(group?.coverKey ? [group.coverKey] : []);
  const form = useForm({
    resolver,
    defaultValues: { name: group?.name ?? '', description: group?.description ?? '' },
  });
  const submission = useSubmission(form, text =>
    saveGroup(group ? 'updateGroup' : 'createGroup', { id, ...text }, photos[0]),
  );
  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      submitLabel={group ? 'Save' : 'Publish'}
      submission={submission}
      hasInput={form.formState.isDirty || isChanged}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        icon="format-title"
        limit={TEXT_LIMITS.groupName}
      />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        icon="text"
        limit={TEXT_LIMITS.groupDescription}
        multiline
      />
      <PhotoField label="Cover (optional)" photos={photos} onChange={setPhotos} />
    </FormScreen>
  );
}

function ExistingGroup({ id }: { id: string }): ReactElement {
  const group = useGroup(id);
  return group.data ? (
    <GroupForm group={group.data} />
  ) : (
    <WaitingScreen title="Edit group" on={group} />
  );
}

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactElement {
  const id = route.params?.id;
  return id === undefined ? <GroupForm /> : <ExistingGroup id={id} />;
}
