import { zodResolver } from '@hookform/resolvers/zod';
import { NUMBER_LIMITS, postInput, TEXT_LIMITS, type Group, type Post } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Fact } from '../../components/common/Rows.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { PhotosInput } from '../../components/photos/PhotosInput.tsx';
import { useGroup } from '../../hooks/useGroups.ts';
import { postValuesOf, publishPost, updatePost, usePost } from '../../hooks/usePosts.ts';
import { useRecordEditor } from '../../hooks/useRecordEditor.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import type { ScreenProps } from '../../routes.ts';
import { chosenPhotosField } from '../../services/photos/formPhotos.ts';

const resolver = zodResolver(
  postInput.pick({ title: true, description: true }).extend({ photos: chosenPhotosField }),
);

function PostForm({ group, post }: { group: Group; post?: Post }): ReactElement {
  const stored = postValuesOf(post);
  const form = useForm({ resolver, defaultValues: stored });
  const editor = useRecordEditor(form, stored);
  const submission = useSubmission(form, values =>
    post ? updatePost(post.id, editor, values) : publishPost(group, values),
  );
  return (
    <FormScreen
      title={post ? 'Edit post' : 'New post'}
      submitLabel={post ? 'Save' : 'Publish'}
      submission={submission}
      hasInput={form.formState.isDirty}
    >
      <Fact
        icon="account-group-outline"
        text={`In ${group.name}, where anyone signed in can read it`}
      />
      <TextField
        control={form.control}
        name="title"
        label="Title"
        icon="format-title"
        limit={TEXT_LIMITS.postTitle}
      />
      <TextField
        control={form.control}
        name="description"
        label="Description"
        icon="text"
        limit={TEXT_LIMITS.postDescription}
        multiline
        numberOfLines={8}
      />
      <PhotosInput
        label="Images (optional)"
        most={NUMBER_LIMITS.postImages.max}
        control={form.control}
        name="photos"
      />
    </FormScreen>
  );
}

function ExistingPost({ group, id }: { group: Group; id: string }): ReactElement {
  const post = usePost(id);
  return post.data ? (
    <PostForm group={group} post={post.data} />
  ) : (
    <WaitingScreen title="Edit post" on={post} />
  );
}

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>): ReactElement {
  const { groupId, postId } = route.params;
  const group = useGroup(groupId);
  if (!group.data) {
    return <WaitingScreen title="Post" on={group} />;
  }
  return postId === undefined ? (
    <PostForm group={group.data} />
  ) : (
    <ExistingPost group={group.data} id={postId} />
  );
}
