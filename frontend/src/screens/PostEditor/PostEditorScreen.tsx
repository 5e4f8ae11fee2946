import { zodResolver } from '@hookform/resolvers/zod';
import { NUMBER_LIMITS, postInput, TEXT_LIMITS, type Group, type Post } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Fact } from '../../components/common/Rows.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { FormScreen } from '../../components/forms/FormScreen.tsx';
import { TextField } from '../../components/forms/TextField.tsx';
import { PhotoField } from '../../components/photos/PhotoField.tsx';
import { useGroup } from '../../hooks/useGroups.ts';
import { publishPost, updatePost, usePost } from '../../hooks/usePosts.ts';
import { useChosenPhotos } from '../../hooks/useChosenPhotos.ts';
import { useSubmission } from '../../hooks/useSubmission.ts';
import type { ScreenProps } from '../../navigation/routes.ts';

const resolver = zodResolver(postInput.pick({ title: true, description: true }));

function PostForm({ group, post }: { group: Group; post?: Post }): ReactElement {
  const { photos, setPhotos, isChanged } = useChosenPhotos(post?.imageKeys);
  const form = useForm({
    resolver,
    defaultValues: { title: post?.title ?? '', description: post?.description ?? '' },
  });
  const submission = useSubmission(form, text =>
    post
      ? updatePost(post.id, text, photos)
      : publishPost(
          group,
          text,
          photos.filter(photo => 'uri' in photo),
        ),
  );
  return (
    <FormScreen
      title={post ? 'Edit post' : 'New post'}
      submitLabel={post ? 'Save' : 'Publish'}
      submission={submission}
      hasInput={form.formState.isDirty || isChanged}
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
      <PhotoField
        label="Images (optional)"
        most={NUMBER_LIMITS.postImages.max}
        photos={photos}
        onChange={setPhotos}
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
