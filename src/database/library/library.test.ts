import { buildLineItem, buildServiceInput } from '../../../test/builders';
import {
  buildEditorDraft,
  collectPages,
  createDraft,
  FIRST_PAGE,
  getRefusal,
  openTestDatabase,
} from '../../../test/database/testDatabase';
import { DuplicateNameError } from '../validation';

let database, services, packages, categories;
beforeEach(async () => {
  database = await openTestDatabase();
  ({ services, packages, categories } = database);
});

const createCategory = async (name) => (await categories.createCategory(name)).id;
const createService = async (name, categoryId = null) =>
  (await services.createService(buildServiceInput({ name, categoryId }))).id;
const createPackage = async (name, serviceIds) =>
  (
    await packages.createPackage({
      name,
      description: '',
      items: serviceIds.map((serviceId) => ({ serviceId, quantity: 1.5 })),
    })
  ).id;
const getNames = (items) => items.map((item) => item.name);
const getPaths = (items) => items.map((service) => `${service.categoryName}/${service.name}`);
const buildLines = (...serviceIds) => serviceIds.map((sourceServiceId) => buildLineItem({ sourceServiceId }));

describe('services', () => {
  it('pages by category and name, with Uncategorized last', async () => {
    const [laborId, finishesId] = [await createCategory('Labor'), await createCategory('Finishes')];
    await createService('Anchor');
    await createService('Oil', finishesId);
    await createService('Survey', laborId);
    await createService('étude', laborId);

    expect(getPaths(await collectPages((page) => services.listServices({}, page), 1))).toEqual([
      'Labor/étude',
      'Labor/Survey',
      'Finishes/Oil',
      'Uncategorized/Anchor',
    ]);
  });

  it('filters by category and search text', async () => {
    const categoryId = await createCategory('Labor');
    await createService('Étude', categoryId);
    await createService('Survey', categoryId);
    await createService('Étude rapide');
    const listNames = async (filter) => getNames((await services.listServices(filter, FIRST_PAGE)).items);

    expect(await listNames({ categoryId, searchText: 'etud' })).toEqual(['Étude']);
    expect(await listNames({ categoryId: null })).toEqual(['Étude rapide']);
  });

  it('refuses a name that differs only by case and spaces, in Uncategorized too', async () => {
    await createService('Étude');

    await expect(createService(' éTUDE ')).rejects.toBeInstanceOf(DuplicateNameError);
  });

  it('allows a name in another category, but refuses the move that would make it collide', async () => {
    await createService('Survey');
    const serviceId = await createService('Survey', await createCategory('Labor'));

    await expect(
      services.updateService(serviceId, buildServiceInput({ name: 'Survey' })),
    ).rejects.toBeInstanceOf(DuplicateNameError);
  });

  it('changes no quote line when a service is edited and deleted', async () => {
    const serviceId = await createService('Survey');
    const quote = await createDraft(database, { lineItems: buildLines(serviceId) });
    await services.updateService(serviceId, buildServiceInput({ name: 'survey', defaultPriceMinor: 1 }));
    await services.deleteService(serviceId);

    expect(await database.quotes.getQuote(quote.id)).toEqual(quote);
  });

  it('ranks by the number of quotes, then tops up with unused services', async () => {
    const [onceId, twiceId] = [await createService('Once'), await createService('Twice')];
    await createService('Unused');
    await createDraft(database, { lineItems: buildLines(onceId, onceId, onceId, twiceId) });
    await createDraft(database, { lineItems: buildLines(twiceId) });

    expect(getNames(await services.listFrequentServices(5))).toEqual(['Twice', 'Once', 'Unused']);
  });

  it('stops counting a use when its line is removed', async () => {
    const [keptId, removedId] = [await createService('Kept'), await createService('Removed')];
    const quote = await createDraft(database, { lineItems: buildLines(keptId, removedId) });
    await database.quotes.saveQuote(buildEditorDraft(quote.id, { ...quote, lineItems: buildLines(keptId) }));

    expect(getNames(await services.listFrequentServices(1))).toEqual(['Kept']);
  });

  it('imports new services once, and creates their missing categories', async () => {
    await createService('Survey', await createCategory('Labor'));
    const rows = [
      ['survey', 'LABOR'],
      ['Fitting', 'labor'],
      ['Oil', 'Finishes'],
      ['Wax', 'finishes'],
      ['Anchor', ''],
      ['Anchor', 'uncategorized'],
    ].map(([name, categoryName]) => buildServiceInput({ name, categoryName }));

    expect(await services.importServices(rows)).toBe(4);
    expect(await services.importServices(rows)).toBe(0);
    expect(getPaths(await services.listAllServices())).toEqual([
      'Labor/Fitting',
      'Labor/Survey',
      'Finishes/Oil',
      'Finishes/Wax',
      'Uncategorized/Anchor',
    ]);
  });
});

describe('packages', () => {
  it('replaces the items and keeps their order', async () => {
    const [deskId, fittingId] = [await createService('Desk'), await createService('Fitting')];
    const packageId = await createPackage('Fit-out', [deskId]);
    const items = [
      { serviceId: fittingId, quantity: 16 },
      { serviceId: deskId, quantity: 0.125 },
    ];
    await packages.updatePackage(packageId, { name: 'Café fit-out', description: '', items });

    expect(await packages.listPackages({ searchText: 'cafe' })).toMatchObject([
      {
        id: packageId,
        items: [
          { service: { name: 'Fitting' }, quantity: 16 },
          { service: { name: 'Desk' }, quantity: 0.125 },
        ],
      },
    ]);
  });

  it('names the packages that contain a service, and removes a deleted service from them', async () => {
    const [deskId, fittingId] = [await createService('Desk'), await createService('Fitting')];
    const packageId = await createPackage('Fit-out', [deskId, fittingId, deskId]);
    await createPackage('Labor only', [fittingId]);

    expect(await services.listPackageNamesUsingService(deskId)).toEqual(['Fit-out']);
    await services.deleteService(deskId);
    expect((await packages.getPackage(packageId)).items).toMatchObject([{ service: { name: 'Fitting' } }]);
  });

  it('refuses an unknown service', async () => {
    expect(await getRefusal(createPackage('Fit-out', ['missing']))).toContain('no longer exists');
  });

  it('keeps the services of a deleted package', async () => {
    const packageId = await createPackage('Fit-out', [await createService('Desk')]);
    await packages.deletePackage(packageId);

    expect(await packages.getPackage(packageId)).toBeNull();
    expect(getNames(await services.listAllServices())).toEqual(['Desk']);
  });
});

describe('categories', () => {
  it('lists a renamed category with its service count', async () => {
    const categoryId = await createCategory('labor');
    await createService('Survey', categoryId);
    await categories.renameCategory(categoryId, 'Labor');

    expect(await categories.listCategories()).toMatchObject([{ name: 'Labor', serviceCount: 1 }]);
  });

  it.each(['LABOR', 'Uncategorized'])('refuses the name %s as taken', async (name) => {
    await createCategory('Labor');

    await expect(createCategory(name)).rejects.toBeInstanceOf(DuplicateNameError);
  });

  it('moves services to Uncategorized, and suffixes a colliding name with the category', async () => {
    const categoryId = await createCategory('Labor');
    await createService('survey');
    await createService('Survey', categoryId);
    await createService('Fitting', categoryId);
    await categories.deleteCategory(categoryId);

    expect(getPaths(await services.listAllServices())).toEqual([
      'Uncategorized/Fitting',
      'Uncategorized/survey',
      'Uncategorized/Survey (Labor)',
    ]);
  });

  it('numbers a suffixed name that collides again', async () => {
    const categoryId = await createCategory('Labor');
    await createService('Survey');
    await createService('Survey (Labor)', categoryId);
    const serviceId = await createService('Survey', categoryId);
    await categories.deleteCategory(categoryId);

    expect((await services.getService(serviceId)).name).toBe('Survey (Labor 2)');
  });

  it('keeps a suffixed name within 200 characters', async () => {
    const categoryId = await createCategory('Labor');
    await createService('x'.repeat(200));
    const serviceId = await createService('x'.repeat(200), categoryId);
    await categories.deleteCategory(categoryId);

    expect((await services.getService(serviceId)).name).toBe(`${'x'.repeat(192)} (Labor)`);
  });
});
