import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ROLES } from '../../domain';
import { deviceOf } from './crew';

export const POINT = { type: 'Point', coordinates: [8.54, 47.37] };

export async function photoForm(task) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } });
  const fields = { id: randomUUID(), taskId: task.id, type: 'photo', takenAt: new Date().toISOString() };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([await image.jpeg().toBuffer()]), 'photo.jpg');
  return form;
}

/** A new organization with one record of each kind. `draft` describes another, and `add` stores it. */
export async function seedOrganization(server, sysAdmin, name) {
  const org = { ...(await sysAdmin.create('organization', { name })) };
  const drafts = {
    user: (id) => ({ name: id, email: `${id}@example.org` }),
    task: (id) => ({ title: id, assigneeId: org.worker.id, dueAt: new Date().toISOString() }),
    object: (_id, layer) => ({ layerId: org[layer].id, geometry: POINT }),
    dataTable: (id) => ({ name: id, layerId: org.layer.id }),
    fieldDef: (id) => ({ label: id, type: 'text' }),
  };
  org.draft = (entity, { layer = 'layer', ...extra } = {}) => {
    const id = randomUUID();
    const base = drafts[entity]?.(id, layer) ?? { name: id, geometryType: 'point' };
    return { id, orgId: org.id, ...base, ...extra };
  };
  org.add = (entity, extra) => sysAdmin.create(entity, org.draft(entity, extra));
  org.addPerson = async (role) => deviceOf(server, await org.add('user', { role }));

  org.worker = await org.addPerson('worker');
  org.directory = await org.add('directory', { items: [{ id: randomUUID(), label: 'Steel' }] });
  const directoryId = org.directory.id;
  const schema = [
    { key: 'note', label: 'Note', type: 'text' },
    { key: 'kind', label: 'Kind', type: 'choice', directoryId },
  ];
  org.layer = await org.add('layer', { schema, editableRoles: ROLES });
  org.locked = await org.add('layer', { schema });
  org.object = await org.add('object');
  org.table = await org.add('dataTable');
  org.choiceField = await org.add('fieldDef', { type: 'choice', directoryId });
  org.objectsField = await org.add('fieldDef', { type: 'dataObjects', dataTableId: org.table.id });
  org.task = await org.add('task');
  org.photoUrl = (await org.worker.http.post('/media', await photoForm(org.task))).data.remoteUrl;
  await org.worker.http.post('/pings', {
    userId: org.worker.id,
    lat: 1,
    lng: 2,
    at: new Date().toISOString(),
  });
  return org;
}
