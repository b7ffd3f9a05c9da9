declare module 'dcmjs' {
  type Dataset = Record<string, unknown>;

  class DicomDict {
    constructor(meta: Dataset);
    meta: Dataset;
    dict: Dataset;
    write(options: {
      allowInvalidVRLength: boolean;
      fragmentMultiframe?: boolean;
    }): ArrayBuffer;
  }

  export const data: {
    DicomDict: typeof DicomDict;
    DicomMessage: { readFile(buffer: ArrayBuffer): DicomDict };
    DicomMetaDictionary: {
      nameMap: Record<string, { vr: string } | undefined>;
      denaturalizeDataset(dataset: Dataset): Dataset;
    };
  };
}
