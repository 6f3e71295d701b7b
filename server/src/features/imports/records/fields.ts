import { newAssetSchema } from '@domain/api/assets';
import type { RecordKind } from '@domain/api/imports';
import { deviceId, sensorFields } from '@domain/api/sensors';
import { newSiteSchema } from '@domain/api/sites';
import { assetHeadings, sensorHeadings } from '@domain/tables/headings';
import { z } from 'zod';

const siteName = newSiteSchema.shape.name.optional();

// A row follows the rules of the form, with names where the form has ids.
const assetRow = newAssetSchema
  .omit({ id: true, siteId: true, teamId: true })
  .extend({ siteName, teamName: z.string().optional() });

const sensorRow = sensorFields
  .omit({ assetId: true, readByHand: true })
  .extend({ externalDeviceId: deviceId.min(1) })
  .extend({ siteName, assetName: z.string().optional(), assetTag: z.string().optional() })
  .extend({ reportsOnChange: z.stringbool('Write yes or no').optional() });

/** A field whose cell is empty is absent. */
export interface RecordRows {
  assets: z.output<typeof assetRow> & { row: number };
  sensors: z.output<typeof sensorRow> & { row: number };
}

export interface RecordFields {
  schema: z.ZodObject;
  headings: Record<string, string>;
  /** Other headings for a field, the likeliest first. */
  synonyms: Record<string, string[]>;
  /** Of each of these groups, one field must have a column. */
  required: string[][];
  numeric: string[];
}

const siteSynonyms = ['site name', 'facility', 'property', 'building', 'location name'];
const tagSynonyms = ['asset tag', 'tag', 'tag number', 'tag no', 'asset number', 'asset no'];

export const recordFields: Record<RecordKind, RecordFields> = {
  assets: {
    schema: assetRow,
    headings: assetHeadings,
    synonyms: {
      siteName: siteSynonyms,
      name: ['asset name', 'equipment name', 'asset', 'equipment', 'item name', 'item'],
      category: ['asset category', 'asset type', 'equipment type', 'type', 'class'],
      location: ['area', 'room', 'position', 'floor'],
      tag: [...tagSynonyms, 'asset code', 'barcode', 'asset id', 'equipment id'],
      serialNumber: ['serial no', 'serial nr', 'serial', 's/n'],
      make: ['manufacturer', 'brand'],
      model: ['model number', 'model no', 'model name'],
      teamName: ['responsible team'],
      notes: ['note', 'comments', 'remarks', 'description'],
    },
    required: [['name']],
    numeric: [],
  },
  sensors: {
    schema: sensorRow,
    headings: sensorHeadings,
    synonyms: {
      siteName: siteSynonyms,
      assetName: ['equipment name', 'equipment'],
      assetTag: tagSynonyms,
      name: ['sensor name', 'sensor'],
      metric: ['measures', 'measurement', 'quantity', 'sensor type', 'type'],
      unit: ['units', 'unit of measure', 'uom'],
      externalDeviceId: ['device', 'dev eui', 'sensor id'],
      offlineAfterMinutes: ['offline after', 'offline after (min)'],
      validMin: ['lowest valid value'],
      validMax: ['highest valid value'],
    },
    required: [['assetName', 'assetTag'], ['name'], ['metric'], ['unit'], ['externalDeviceId']],
    numeric: ['offlineAfterMinutes', 'validMin', 'validMax'],
  },
};
