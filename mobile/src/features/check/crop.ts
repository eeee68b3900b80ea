import { router } from 'expo-router';
import { create } from 'zustand';
import type { FullPicture, Picture } from '@/features/picture';

export interface CropRequest {
  capture: FullPicture;
  /** Takes the result, and leaves the Crop screen. */
  onCropped: (picture: Picture) => void;
}

export const useCropRequest = create<CropRequest | null>(() => null);

export function openCrop(capture: FullPicture, onCropped: CropRequest['onCropped']) {
  useCropRequest.setState({ capture, onCropped }, true);
  router.navigate('/crop');
}
