import type { CertificateTexts } from '../../src/domain/certificate/certificate';
import type { JobDetails } from '../../src/domain/job/job';
import type { ShutterValues } from '../../src/domain/photo/photo';
import type { Profile } from '../../src/domain/profile/profile';
import { getConsentText } from '../../src/domain/signature/consentTexts';
import type { SignatureInput } from '../../src/domain/signature/signature';

export const SAMPLE_PROFILE: Partial<Profile> = {
  businessName: 'Ortega Tile & Bath',
  trade: 'remodeling',
  phone: '(518) 555-0142',
  email: 'sam@ortegatile.example',
  address: '27 Foundry Street, Troy, NY 12180',
  licenseNumber: 'HIC-2048817',
  tempUnit: 'F',
};

export const SAMPLE_JOB: Partial<JobDetails> = {
  clientName: 'Dana Whitfield',
  clientPhone: '(518) 555-0187',
  clientEmail: 'dana.whitfield@example.com',
  title: 'Bathroom remodel',
  siteLabel: 'Upstairs bathroom',
  address: '418 Alder Lane, Albany, NY 12203',
  reference: 'BP-27-0412',
  trade: 'remodeling',
  originalPriceMinor: 1_240_000,
};

export const SAMPLE_POSITION: Partial<ShutterValues> = { lat: 42.671304, lng: -73.812457 };

export const SAMPLE_TEXTS: CertificateTexts = {
  workSummary:
    'Removed the old surround and floor. Waterproofed the walls, then set and grouted new wall and floor tile.',
  warranty: 'Five years on workmanship and waterproofing, from the completion date.',
  outstandingItems: 'Towel bar, on back order.',
};

export const CONTRACTOR_SIGNATURE: Partial<SignatureInput> = {
  role: 'contractor',
  signerName: 'Sam Ortega',
  consentText: getConsentText('contractor', 'en-US'),
  strokesSvg:
    'M150 45Q110 10 80 50Q65 80 115 100Q160 130 110 160Q70 175 55 145Q150 140 175 105Q165 160 200 115Q205 160 228 112Q235 160 262 118M345 40Q295 50 292 120Q300 175 350 140Q390 90 350 45Q345 115 405 100Q395 170 440 55Q425 170 470 110Q490 95 492 120Q480 215 455 180Q500 130 555 112M410 85L470 78',
};

export interface SampleChangeOrder {
  description: string;
  materialName: string;
}

/** Each is priced at 2 h × 85.00 plus 3 × 12.50, which is 207.50. */
export const SAMPLE_CHANGE_ORDERS: SampleChangeOrder[] = [
  {
    description: 'Replace rotten studs behind the tub surround.',
    materialName: '2×4 treated stud',
  },
  { description: 'Repair the leaking joint at the shower valve.', materialName: 'Copper fitting' },
  { description: 'Replace wet insulation in the outside wall.', materialName: 'Mineral wool batt' },
  { description: 'Treat mold on the wall sheathing.', materialName: 'Mold treatment, quart' },
  { description: 'Patch the soft subfloor beside the tub.', materialName: 'Plywood panel' },
  { description: 'Sister a notched floor joist.', materialName: '2×8 board' },
  { description: 'Replace the corroded tub drain and trap.', materialName: 'Drain fitting' },
  { description: 'Replace three seized shut-off valves.', materialName: 'Quarter-turn valve' },
  { description: 'Rebuild the rotten window sill.', materialName: 'PVC trim board' },
  { description: 'Level the floor before tiling.', materialName: 'Leveler, 10 lb bag' },
  { description: 'Reconnect the exhaust fan to the roof vent.', materialName: 'Duct section' },
  { description: 'Repair the cracked toilet flange.', materialName: 'Flange part' },
  { description: 'Shim the back wall plumb.', materialName: 'Furring strip bundle' },
  { description: 'Replace the water-stained ceiling board.', materialName: 'Drywall sheet' },
];

/** The change order that waits for approval. */
export const PENDING_CHANGE_ORDER: SampleChangeOrder = {
  description: 'Replace the swollen door casing, which was hidden by the old vanity.',
  materialName: 'Primed casing',
};

export const SAMPLE_LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="240">
  <path d="M0 112A112 112 0 0 1 112 0V112ZM240 128A112 112 0 0 1 128 240V128Z" fill="#075E68" />
  <path d="M128 0H240V112H128ZM0 128H112V240H0Z" fill="#8CC7CC" />
</svg>`;
