/** One entry of the Licences screen. */
export interface Notice {
  name: string;
  /** An SPDX identifier, or a short name. */
  licence: string;
  text: string;
}
