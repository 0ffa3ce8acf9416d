import { createTestClinic } from '../../support/testClinic.js';

/** `callAsSupport(action, input)` calls an action of the admin area. */
export const createSupportFixture = async options => {
  const clinic = createTestClinic(options);
  const agent = await clinic.addSupportAgent();
  const callAsSupport = (action, input) => clinic.call(agent, `admin.${action}`, input);
  return { clinic, agent, callAsSupport };
};

export const expectRefusal = (request, reason) => expect(request).rejects.toMatchObject({ reason });

export const listNames = page => page.items.map(person => person.name);
