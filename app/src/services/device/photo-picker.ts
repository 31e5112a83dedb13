import { inject, Injectable } from '@angular/core';
import { Camera, CameraErrorCode, type MediaResult } from '@capacitor/camera';
import type { PickProblem } from '../../shared/photos/editable-photos';
import { LONGEST_SIDE } from '../../utils/shrink-photo';
import { FilePicker } from './file-picker';
import { isNative } from './is-native';

export type PhotoOrigin = 'camera' | 'gallery';

const OPTIONS = { quality: 90, targetWidth: LONGEST_SIDE, targetHeight: LONGEST_SIDE, correctOrientation: true };

/** Null is the user's own change of mind. */
const PROBLEMS = new Map<unknown, PickProblem | null>([
  [CameraErrorCode.CameraPermissionDenied, 'cameraDenied'],
  [CameraErrorCode.GalleryPermissionDenied, 'galleryDenied'],
  [CameraErrorCode.NoCameraAvailable, 'noCamera'],
  [CameraErrorCode.TakePhotoCancelled, null],
  [CameraErrorCode.ChooseMediaCancelled, null],
]);

interface Picked {
  files: File[];
  problem?: PickProblem | null;
}

@Injectable({ providedIn: 'root' })
export class PhotoPicker {
  private readonly filePicker = inject(FilePicker);

  /** On a desktop, the camera choice would only open the file chooser. */
  readonly hasCamera = isNative || matchMedia('(pointer: coarse)').matches;

  /** May give more than `limit`: browsers and Android before 13 do not enforce one. */
  async pick(origin: PhotoOrigin, limit: number): Promise<Picked> {
    if (!isNative) return this.pickInBrowser(origin, limit);
    try {
      if (origin === 'gallery') {
        const { results } = await Camera.chooseFromGallery({ ...OPTIONS, limit, allowMultipleSelection: limit > 1 });
        return { files: await Promise.all(results.map(fileOf)) };
      }
      if ((await Camera.checkPermissions()).camera === 'denied') return { files: [], problem: 'cameraDenied' };
      return { files: [await fileOf(await Camera.takePhoto(OPTIONS))] };
    } catch (error) {
      const problem = PROBLEMS.get((error as { code?: unknown }).code);
      return { files: [], problem: problem === undefined ? 'pickFailed' : problem };
    }
  }

  /** The plugin's web side opens the same input, but copies each file as base64 and silently drops unknown types. */
  private async pickInBrowser(origin: PhotoOrigin, limit: number): Promise<Picked> {
    const how = origin === 'camera' ? ({ capture: 'environment' } as const) : { multiple: limit > 1 };
    return { files: await this.filePicker.pickAll({ accept: 'image/*,.heic,.heif', ...how }) };
  }
}

async function fileOf({ webPath = '' }: MediaResult): Promise<File> {
  const blob = await (await fetch(webPath)).blob();
  return new File([blob], webPath.replace(/^.*\//, ''), { type: blob.type });
}
