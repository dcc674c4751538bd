/** What the user reads when a file cannot be written or the share sheet cannot open. */
export const SHARING_FAILURE = {
  title: 'The file couldn’t be shared',
  message: 'Your routes are unchanged. Free up some space on this device, then try again.',
};
