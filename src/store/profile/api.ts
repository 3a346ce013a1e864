import { generatedApi, type UploadPhotoApiResponse } from '../api/generatedApi';

const UPLOAD_TIMEOUT_MS = 120_000;

interface JpegUpload {
  content: ArrayBuffer;
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
}

export const profileApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getProfile: { providesTags: ['Profile'] },
      completeProfile: {
        // A repeated request means that the response to a successful one was lost.
        invalidatesTags: (_, error) => (error?.code === 'profile_already_complete' ? ['Me'] : []),
      },
      updateProfile: {
        // Distance bands and the gender filter depend on the member's own profile.
        invalidatesTags: (me) => (me ? ['Profile', 'Matches', 'IncomingSwipes'] : []),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // The generated `uploadPhoto` cannot report progress or set the media type.
      uploadJpeg: build.mutation<UploadPhotoApiResponse, JpegUpload>({
        query: ({ content, onProgress }) => ({
          url: '/api/photos',
          method: 'POST',
          body: content,
          headers: { 'Content-Type': 'image/jpeg' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        }),
      }),
    }),
  });

export const {
  useListStationsQuery,
  useGetProfileQuery,
  useCompleteProfileMutation,
  useUpdateProfileMutation,
  useUploadJpegMutation,
} = profileApi;
