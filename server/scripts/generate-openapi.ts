import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { DocumentBuilder, type SwaggerDocumentOptions, SwaggerModule } from '@nestjs/swagger';
import { z } from 'zod';
import { AppModule } from '../src/app.module.js';
import { createExternalServices } from '../src/external-services.js';
import { readSettings } from '../src/settings/settings.js';
import { pushEnvelopeSchema, pushRequestSchema } from '../src/sync/sync.schemas.js';

const convertSchema: SwaggerDocumentOptions['standardSchemaConverter'] = (schema, { schemaType }) => {
  if (!(schema instanceof z.ZodType)) {
    return undefined;
  }
  // POST /sync validates its envelope and its records separately; clients need the two as one type.
  const documentedSchema = schema === pushEnvelopeSchema ? pushRequestSchema : schema;
  const { definitions, ...rootSchema } = z.toJSONSchema(documentedSchema, {
    target: 'openapi-3.0',
    io: schemaType,
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) {
        delete jsonSchema.pattern;
      }
    },
  });
  return { schema: rootSchema, components: z.record(z.string(), z.looseObject({})).optional().parse(definitions) };
};

// Preview mode instantiates no provider, so nothing connects to these addresses.
const settings = readSettings({
  DATABASE_URL: 'postgres://localhost/pochade',
  PUBLIC_URL: 'http://localhost',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'pochade@example.com',
  STORAGE_DIRECTORY: '.storage',
});
const app = await NestFactory.create(AppModule.register(settings, createExternalServices(settings)), {
  preview: true,
  logger: ['error'],
});

const config = new DocumentBuilder()
  .setTitle('Pochade API')
  .setVersion('1.0.0')
  .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
  .addSecurityRequirements('bearer')
  .build();
const document = SwaggerModule.createDocument(app, config, {
  operationIdFactory: (_controllerName, methodName) => methodName,
  standardSchemaConverter: convertSchema,
});

await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
await app.close();
