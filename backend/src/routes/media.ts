import { endpoints } from '@wlc/domain';
import { readUpload } from '../middleware/bodies.ts';
import type { Context } from '../services/context.ts';
import { visiblePhotoPath } from '../services/media/access.ts';
import { storeUpload } from '../services/media/uploads.ts';
import type { Route } from './route.ts';

export function mediaRoutes(route: Route, context: Context): void {
  route(endpoints.uploadMedia, async ({ caller, request, response }) => {
    await context.limits.spend('uploads', caller.id);
    const key = await storeUpload(context, caller, await readUpload(request, response));
    return { record: { key }, isNew: true };
  });
  route(endpoints.getMedia, async ({ caller, params, query, response }) => {
    const file = await visiblePhotoPath(context, caller, params.key, query.size);
    // The data folder may lie under a dot-folder. Replies keep `no-store`: the app has its own
    // photo cache, which it can empty at sign-out.
    response.sendFile(file, { dotfiles: 'allow', cacheControl: false });
  });
}
