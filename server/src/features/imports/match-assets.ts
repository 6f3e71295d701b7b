import type { PlacedAsset } from '../../store/queries/imports';
import { groupOf } from './plan';
import type { RecordRows } from './records/fields';

export type AssetRow = RecordRows['assets'] & { siteName: string };
type Described = Omit<AssetRow, 'row' | 'teamName'>;

/** Rows and assets with the same parts belong together. Those without any sit the round out. */
type Key = (asset: Described) => (string | undefined)[] | false;

interface Round {
  ofRow: Key;
  ofAsset?: Key;
  archived?: true;
  /** Several that share this key are so alike that it does not matter which meets which. */
  alike?: true;
}

// A spreadsheet that opens and saves a CSV file turns the tag 000417 into 417.
export function withoutLeadingZeros(text = ''): string {
  return text.replace(/^0+(?=\d+$)/, '');
}

const byName: Key = ({ siteName, name }) => [siteName, name];
const byNameAndTag: Key = ({ siteName, name, tag }) => [siteName, name, withoutLeadingZeros(tag)];
const byLocation: Key = ({ siteName, name, location }) => [siteName, name, location];
const bySerial: Key = ({ siteName, name, serialNumber }) =>
  !!serialNumber && [siteName, name, serialNumber];
const byAll: Key = ({ siteName, name, category, location, serialNumber, make, model, notes }) => [
  ...[siteName, name, category, location],
  ...[serialNumber, make, model, notes],
];

function untagged(key: Key): Key {
  return asset => !asset.tag && key(asset);
}

/** From the surest sign to the weakest. Namesakes with two different tags are never the same. */
const rounds: Round[] = [
  { ofRow: ({ siteName, tag }) => !!tag && [siteName, tag] },
  { ofRow: untagged(byAll), alike: true },
  { ofRow: untagged(byAll), alike: true, archived: true },
  { ofRow: asset => !!asset.tag && byNameAndTag(asset) },
  { ofRow: asset => !!asset.tag && byNameAndTag(asset), alike: true, archived: true },
  { ofRow: ({ tag }) => !!tag && [tag] },
  ...[bySerial, byLocation, byName].flatMap(key => [
    { ofRow: untagged(key) },
    { ofRow: key, ofAsset: untagged(key) },
    { ofRow: untagged(key), ofAsset: key },
  ]),
  { ofRow: untagged(byName), ofAsset: byName, alike: true, archived: true },
];

function grouped<Item extends Described>(items: Item[], key: Key): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const parts = key(item);
    if (parts) groupOf(groups, parts.join('\0')).push(item);
  }
  return groups;
}

interface Matches {
  assetOf: Map<AssetRow, PlacedAsset>;
  /** Rows that may describe an existing asset, with nothing to say which. */
  unsure: Set<AssetRow>;
}

/** Pairs rows with the assets that they describe: by tag, else by site and name. */
export function matchAssets(rows: AssetRow[], assets: PlacedAsset[]): Matches {
  const assetOf = new Map<AssetRow, PlacedAsset>();
  const free = new Set(assets);
  const ties: { rivals: AssetRow[]; candidates: PlacedAsset[] }[] = [];

  for (const { ofRow, ofAsset = ofRow, archived = false, alike } of rounds) {
    const waiting = rows.filter(row => !assetOf.has(row));
    if (waiting.length === 0) break;
    const pool = [...free].filter(asset => (asset.archivedAt !== null) === archived);
    const groups = grouped(pool, ofAsset);
    if (groups.size === 0) continue;

    for (const [key, rivals] of grouped(waiting, ofRow)) {
      const candidates = groups.get(key) ?? [];
      if (!alike && rivals.length * candidates.length > 1) {
        ties.push({ rivals, candidates });
        continue;
      }
      rivals.forEach((row, at) => {
        const asset = candidates[at];
        if (asset && free.delete(asset)) assetOf.set(row, asset);
      });
    }
  }

  const open = ties.filter(({ candidates }) => candidates.some(asset => free.has(asset)));
  const unsure = open.flatMap(({ rivals }) => rivals).filter(row => !assetOf.has(row));
  return { assetOf, unsure: new Set(unsure) };
}
