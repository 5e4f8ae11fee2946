import { zodResolver } from '@hookform/resolvers/zod';
import { groupInput, Refusal, TEXT_LIMITS, type Group } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { PhotosInput } from '../../components/photos/PhotosInput.tsx';
import {
  createGroup,
  groupValuesOf,
  updateGroup,
  useGroup,
  type GroupValues,
} from '../../hooks/useGroups.ts';
import { useRecordEditor } from '../../hooks/useRecordEditor.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import type { ScreenProps } from '../../routes.ts';
import { newId } from '../../services/ids.ts';
import { chosenPhotosField } from '../../services/photos/formPhotos.ts';
import { RecordCreator } from '../../services/recordCreator.ts';

const resolver = zodResolver(
  groupInput.pick({ name: true, description: true }).extend({ photos: chosenPhotosField }),
);

function newDraft(): { id: string; creator: RecordCreator<GroupValues> } {
  return { id: newId(), creator: new RecordCreator() };
}

function GroupForm({ group }: { group?: Group }): ReactElement {
  const stored = groupValuesOf(group);
  const form = useForm({ resolver, defaultValues: stored });
  const editor = useRecordEditor(form, stored);
  const [draft, setDraft] = useState(newDraft);
  async function publish(values: GroupValues): Promise<void> {
    if (!(await createGroup(draft.id, draft.creator, values))) {
      setDraft(newDraft());
      throw new Refusal(
        'id_taken',
        'This group was published, and a moderator has deleted it since. Publish again to make it anew.',
      );
    }
  }
  const submission = useSubmission(form, values =>
    group ? updateGroup(group.id, editor, values) : publish(values),
  );
  return (
    <FormScreen
      title={group ? 'Edit group' : 'New group'}
      submitLabel={group ? 'Save' : 'Publish'}
      submission={submission}
      hasInput={form.formState.isDirty}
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
      <PhotosInput control={form.control} name="photos" label="Cover (optional)" />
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
