import { dropDatabase } from '../../dev/stack/database';

export default function tearDownTestRun() {
  return dropDatabase(process.env.TEMPLATE_DATABASE);
}
