import { openNitroDatabase } from '../../src/platform/openNitroDatabase';

function createDriverMock() {
  const connection = {
    execute: jest.fn(() => ({ results: [{ id: 1 }] })),
    executeBatch: jest.fn(),
  };
  const close = () => {
    throw new Error('The database is not open');
  };
  return { connection, open: () => connection, native: { close } };
}

it('opens although no earlier connection exists', () => {
  expect(openNitroDatabase(createDriverMock()).executeStatement({ sql: 'SELECT 1 AS id' })).toEqual(
    [{ id: 1 }],
  );
});

it('omits an empty parameter list, for which the driver would skip the statement', () => {
  const driver = createDriverMock();
  openNitroDatabase(driver).executeBatch([{ sql: 'DELETE FROM plans', params: [] }]);
  expect(driver.connection.executeBatch).toHaveBeenCalledWith([{ query: 'DELETE FROM plans' }]);
});
