import { foldCase } from '@domain/fold-case';
import type { PlacedAsset } from '../../store/queries/imports';
import { forEachWithPauses } from './for-each-with-pauses';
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

/** The assets and the rows that share a key. */
interface Group {
  candidates: PlacedAsset[];
  rivals: AssetRow[];
}

async function findGroups(
  rows: AssetRow[],
  assets: PlacedAsset[],
  { ofRow, ofAsset = ofRow }: Round,
): Promise<Group[]> {
  const groups = new Map<string, Group>();
  const spell = (parts: ReturnType<Key>): string => (parts ? foldCase(parts.join('\0')) : '');
  await forEachWithPauses(assets, asset => {
    const key = spell(ofAsset(asset));
    const group = groups.get(key);
    if (group) group.candidates.push(asset);
    else if (key) groups.set(key, { candidates: [asset], rivals: [] });
  });
  if (groups.size === 0) return [];
  await forEachWithPauses(rows, row => groups.get(spell(ofRow(row)))?.rivals.push(row));
  return [...groups.values()].filter(({ rivals }) => rivals.length > 0);
}

interface Matches {
  assetOf: Map<AssetRow, PlacedAsset>;
  /** Rows that may describe an existing asset, with nothing to say which. */
  unsure: Set<AssetRow>;
}

/** Pairs rows with the assets that they describe: by tag, else by site and name. */
export async function matchAssets(rows: AssetRow[], assets: PlacedAsset[]): Promise<Matches> {
  const assetOf = new Map<AssetRow, PlacedAsset>();
  const free = new Set(assets);
  const ties: Group[] = [];
  let waiting = rows;

  for (const round of rounds) {
    const { archived = false, alike } = round;
    waiting = waiting.filter(row => !assetOf.has(row));
    if (waiting.length === 0) break;
    const pool = [...free].filter(asset => (asset.archivedAt !== null) === archived);

    await forEachWithPauses(await findGroups(waiting, pool, round), group => {
      const { candidates, rivals } = group;
      if (!alike && rivals.length * candidates.length > 1) {
        ties.push(group);
        return;
      }
      rivals.forEach((row, at) => {
        const asset = candidates[at];
        if (asset && free.delete(asset)) assetOf.set(row, asset);
      });
    });
  }

  const open = ties.filter(({ candidates }) => candidates.some(asset => free.has(asset)));
  const unsure = open.flatMap(({ rivals }) => rivals).filter(row => !assetOf.has(row));
  return { assetOf, unsure: new Set(unsure) };
}
