import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { uploadBytes, uploadsInto } from '../middleware/bodies.ts';
import { storeWithinLimits } from '../middleware/storageLimits.ts';
import { visiblePhotoPath } from '../services/media/access.ts';
import { storeUpload } from '../services/media/uploads.ts';
import type { Route } from './route.ts';

export function mediaRoutes(route: Route, context: Context): void {
  const withUpload = uploadsInto(context.folder.incoming);

  route(endpoints.uploadMedia, async ({ caller, sender, request, response }) => {
    await context.limits.consume('uploads', caller.id);
    // Counted before it arrives, so that an upload which is never finished counts too.
    const amount = Math.ceil(uploadBytes(request) / 1024);
    const key = await storeWithinLimits(context, { kind: 'uploadKb', who: caller.id, amount }, () =>
      withUpload(request, response, file =>
        storeUpload(context, caller, file, { sender, countedKb: amount }),
      ),
    );
    return { record: { key }, isNew: true };
  });
  route(endpoints.getMedia, async ({ caller, params, query, response }) => {
    const file = await visiblePhotoPath(context, caller, params.key, query.size);
    // The data folder may lie under a dot-folder. Replies keep `no-store`: the app has its own
    // photo cache, which it can empty at sign-out.
    response.sendFile(file, { dotfiles: 'allow', cacheControl: false });
  });
}
