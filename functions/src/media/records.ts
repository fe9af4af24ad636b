export interface MediaFile {
  channelId: string;
}
