import { closeTestClinics } from './testClinic.js';

afterAll(closeTestClinics);
