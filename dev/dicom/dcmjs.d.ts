declare module 'dcmjs' {
  type Dataset = Record<string, unknown>;

  class DicomDict {
    constructor(meta: Dataset);
    dict: Dataset;
    write(options: { allowInvalidVRLength: boolean }): ArrayBuffer;
  }

  export const data: {
    DicomDict: typeof DicomDict;
    DicomMetaDictionary: {
      nameMap: Record<string, { vr: string } | undefined>;
      denaturalizeDataset(dataset: Dataset): Dataset;
    };
  };
}
