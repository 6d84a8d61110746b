import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { SNAPSHOT_FORMAT_VERSION, widgetSnapshotSchema } from '@/widgets/snapshot';

const swiftSource = readFileSync('targets/_shared/WidgetSnapshot.swift', 'utf8');

/** Returns `name` or `name?` for each field at any depth, where `?` marks a nullable one. */
function listSchemaFields(schema) {
  if (schema instanceof z.ZodArray) return listSchemaFields(schema.element);
  if (schema instanceof z.ZodNullable) return listSchemaFields(schema.unwrap());
  if (!(schema instanceof z.ZodObject)) return [];
  return Object.entries(schema.shape).flatMap(([name, field]) => [
    field instanceof z.ZodNullable ? `${name}?` : name,
    ...listSchemaFields(field),
  ]);
}

test('the Swift model decodes the fields that the snapshot has', () => {
  const swiftFields = [...swiftSource.matchAll(/^ +let (\w+): [\w[\]]+(\??)$/gm)].map(
    ([, name, optionalMark]) => name + optionalMark,
  );

  // Only the Android widget reads `closingLabel`.
  expect(new Set([...swiftFields, 'closingLabel'])).toEqual(
    new Set(listSchemaFields(widgetSnapshotSchema)),
  );
});

test('the Swift model accepts the current format version', () => {
  expect(swiftSource).toContain(`supportedFormatVersion = ${SNAPSHOT_FORMAT_VERSION}\n`);
});
