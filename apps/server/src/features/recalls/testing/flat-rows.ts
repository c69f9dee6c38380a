const FIELDS = {
  id: '1',
  code: '20V100000',
  make: 'JEEP',
  model: 'GRAND CHEROKEE',
  year: '2016',
  makerCodes: '',
  component: 'FUEL SYSTEM, GASOLINE:DELIVERY:FUEL PUMP',
  filer: 'Example Motors',
  builtFrom: '',
  builtTo: '',
  type: 'V',
  affected: '1000',
  notifiedOn: '',
  startedBy: 'MFR',
  maker: 'Example Motors',
  reportedOn: '20200214',
  createdOn: '20200217',
  regulation: '',
  standard: '',
  defect: 'The fuel pump may stop.',
  risk: 'The engine can stall.',
  remedy: 'Dealers will replace the pump.',
  notes: '',
  componentId: '1',
  partName: '',
  partDescription: '',
  partNumber: '',
  doNotDrive: 'No',
  parkOutside: 'No',
};

export type FlatFields = Partial<typeof FIELDS>;

/** One made-up line of NHTSA's flat file, by default for a 2016 Jeep Grand Cherokee. */
export function flatRow(fields: FlatFields = {}): string {
  return `${Object.values({ ...FIELDS, ...fields }).join('\t')}\r\n`;
}
