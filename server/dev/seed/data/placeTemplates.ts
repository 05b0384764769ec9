interface PlaceTemplate {
  categoryId: string;
  scene: string;
  /** Each follows a town's name to form a place name. */
  nameSuffixes: string[];
  description: string;
}

export const PLACE_TEMPLATES: PlaceTemplate[] = [
  {
    categoryId: 'industrial',
    scene: 'industrial-cooling-towers',
    nameSuffixes: ['Power Station', 'Thermal Plant', 'Chemical Works'],
    description: 'Concrete cooling towers mark the site from a long way off.',
  },
  {
    categoryId: 'industrial',
    scene: 'industrial-mine-headframe',
    nameSuffixes: ['Colliery', 'Ore Mine', 'Salt Works'],
    description: 'The headframe still stands over the capped shaft.',
  },
  {
    categoryId: 'industrial',
    scene: 'industrial-turbine-hall',
    nameSuffixes: ['Pumping Station', 'Engine Works', 'Paper Mill'],
    description: 'The machines were too heavy to sell and remain where they stopped.',
  },
  {
    categoryId: 'medical',
    scene: 'medical-sanatorium-facade',
    nameSuffixes: ['Sanatorium', 'County Hospital', 'Spa Clinic'],
    description: 'Long balconies face south over what used to be the gardens.',
  },
  {
    categoryId: 'medical',
    scene: 'medical-hospital-ward',
    nameSuffixes: ['Infirmary', 'Fever Hospital'],
    description: 'The wards emptied when a new hospital opened across town.',
  },
  {
    categoryId: 'medical',
    scene: 'medical-sanatorium-corridor',
    nameSuffixes: ['Convalescent Home', 'Chest Clinic'],
    description: 'Tiled corridors link a row of pavilions among the trees.',
  },
  {
    categoryId: 'military',
    scene: 'military-radar-domes',
    nameSuffixes: ['Radar Station', 'Listening Post'],
    description: 'Weather has torn the panels from the domes on the ridge.',
  },
  {
    categoryId: 'military',
    scene: 'military-hangar',
    nameSuffixes: ['Airfield', 'Air Base'],
    description: 'Grass has covered the runway, but the hangars are still standing.',
  },
  {
    categoryId: 'transport',
    scene: 'transport-station-hall',
    nameSuffixes: ['Station', 'Railway Depot', 'Goods Yard'],
    description: 'The tracks end in weeds under an iron and glass roof.',
  },
  {
    categoryId: 'transport',
    scene: 'transport-viaduct',
    nameSuffixes: ['Viaduct', 'Railway Bridge'],
    description: 'Stone arches carry a line that no longer leads anywhere.',
  },
  {
    categoryId: 'religious',
    scene: 'religious-abbey',
    nameSuffixes: ['Abbey', 'Priory'],
    description: 'The walls of the nave stand open to the sky.',
  },
  {
    categoryId: 'religious',
    scene: 'religious-chapel',
    nameSuffixes: ['Chapel', 'Mission Church'],
    description: 'The congregation moved away and left the pews in their rows.',
  },
  {
    categoryId: 'religious',
    scene: 'religious-flooded-bell-tower',
    nameSuffixes: ['Bell Tower', 'Old Church'],
    description: 'The tower is all that the reservoir left above water.',
  },
  {
    categoryId: 'residential',
    scene: 'residential-castle',
    nameSuffixes: ['Manor', 'Castle'],
    description: 'The towers have outlasted the family that built them.',
  },
  {
    categoryId: 'residential',
    scene: 'residential-spiral-staircase',
    nameSuffixes: ['Villa', 'Grand Hotel'],
    description: 'The house is known for the staircase behind its tall windows.',
  },
  {
    categoryId: 'residential',
    scene: 'residential-tower-blocks',
    nameSuffixes: ['Housing Estate', 'Workers’ Quarter'],
    description: 'The blocks emptied one by one after the main employer closed.',
  },
  {
    categoryId: 'leisure',
    scene: 'leisure-ferris-wheel',
    nameSuffixes: ['Amusement Park', 'Fairground'],
    description: 'The big wheel shows above the trees that have filled the grounds.',
  },
  {
    categoryId: 'leisure',
    scene: 'leisure-swimming-pool',
    nameSuffixes: ['Baths', 'Swimming Hall'],
    description: 'Generations learned to swim under its vaulted roof.',
  },
  {
    categoryId: 'leisure',
    scene: 'leisure-theatre',
    nameSuffixes: ['Theatre', 'Picture Palace', 'Opera House'],
    description: 'The last programme is still posted beside the box office.',
  },
  {
    categoryId: 'civic',
    scene: 'civic-library',
    nameSuffixes: ['Library', 'College', 'Reading Rooms'],
    description: 'A bequest paid for the building, but not for its upkeep.',
  },
  {
    categoryId: 'civic',
    scene: 'civic-prison',
    nameSuffixes: ['Prison', 'House of Correction'],
    description: 'Two tiers of cells run the length of the main wing.',
  },
];

export const VIEWPOINT_SENTENCES = [
  'The best view is from the public road to the south.',
  'A marked footpath passes along the boundary.',
  'It is easiest to see in winter, when the trees are bare.',
  'The local history society keeps photographs from its working years.',
  'Evening light suits the side that faces the street.',
];
