import { useIsMutating, useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useRef } from 'react';
import { services, type MediaFile } from '../services';
import { pickImage } from './pickImage';

type Options = { channelId: string; cropSquare: boolean; onChange: (url: string | null) => void };

const UPLOAD = ['imageUpload'];

/** A form that is saved while this is true would leave its image behind. */
export const useIsUploading = () => useIsMutating({ mutationKey: UPLOAD }) > 0;

/** Picks and uploads an image. One that fails to upload is kept, so `retry` needs no second pick. */
export function useImageUpload({ channelId, cropSquare, onChange }: Options) {
  const uploadedHere = useRef<string | null>(null);

  function change(url: string | null) {
    const abandoned = uploadedHere.current;
    uploadedHere.current = url;
    onChange(url);
    // If this fails, the server's sweep removes it later.
    if (abandoned && abandoned !== url) services().media.remove(abandoned).catch(noop);
  }

  const upload = useMutation({
    mutationKey: UPLOAD,
    mutationFn: (file: MediaFile) => services().media.upload(file, channelId),
    onSuccess: change,
  });
  const pick = useMutation({
    mutationFn: () => pickImage({ cropSquare }),
    onSuccess: (file) => file && upload.mutate(file),
    onError: upload.reset,
  });

  const unsent = upload.isSuccess ? undefined : upload.variables;
  return {
    choose: () => pick.mutate(),
    /** The picked image, until the store has it. */
    unsentUri: unsent?.uri,
    isUploading: upload.isPending,
    error: pick.error ?? upload.error,
    retry: upload.isError ? () => upload.mutate(upload.variables) : undefined,
    remove: () => (unsent ? upload.reset() : change(null)),
  };
}
