import { conflict, GETTING_READY, timedOut, unreachable } from '@gallery/api';
import { addFakeAsset } from '@gallery/api/fake';
import { fireEvent, screen } from '@testing-library/react-native';
import { addUser, fake, openApp, press, type } from '@/__tests__/support/app';

const BOX = 'Search your photos';

async function openSearch(user = addUser()) {
    const add = (details) => addFakeAsset(fake.world, { ownerId: user.id, ...details });
    const dog = add({ description: 'Dog in snow', city: 'Oslo', takenAt: '2019-01-05T10:00:00' });
    const tram = add({
        description: 'Yellow tram',
        city: 'Lisbon',
        takenAt: '2021-07-15T10:00:00',
    });
    await openApp(user);
    fireEvent.press(
        await screen.findByRole('tab', { name: 'Search', includeHiddenElements: true })
    );
    return { dog, tram };
}

test('a sentence gives chips and results, and "No matches" says what to drop', async () => {
    const { dog } = await openSearch();
    await type(BOX, 'dog in lis');
    await press('Lisbon, 1 item');
    await screen.findByText('No matches');
    await press('Drop “Lisbon”');
    await screen.findByText('1 match');
    expect(screen.getByLabelText(BOX)).toHaveDisplayValue('dog');
    await screen.findByTestId(`tile-${dog.id}`);
    await press('Show closest');
    await screen.findByText('1 match, 1 closest');
});

test('filters are set by hand, and a search is remembered for its account alone', async () => {
    await openSearch();
    await press('Place');
    await press('Lisbon');
    await screen.findByText('1 item');
    await press('Clear search');
    await screen.findByRole('button', { name: 'Forget Lisbon' });
    screen.unmount();
    await openSearch();
    await screen.findByText('Photos in 2021');
    expect(screen.queryByText('Recent')).toBeNull();
});

test('a slow server offers a retry, and an absent one is named', async () => {
    await openSearch();
    fake.failures.set('search.find', timedOut());
    await type(BOX, 'tram');
    await screen.findByText(timedOut().message);
    fake.failures.clear();
    await press('Retry');
    await screen.findByText('1 match');
    fake.failures.set('*', unreachable());
    await type(BOX, 'dog');
    await screen.findByText('Search needs the server');
});

test('a search that a starting server puts off is asked again by itself', async () => {
    await openSearch();
    fake.failures.set('search.find', conflict(GETTING_READY));
    await type(BOX, 'tram');
    await screen.findByText('Search is getting ready');
    fake.failures.clear();
    await screen.findByText('1 match');
});
