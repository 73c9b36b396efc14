import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const under = (folder) =>
  readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file));

const PAGES = [...readdirSync('.'), ...under('docs'), ...under('src')].filter((file) =>
  file.endsWith('.md'),
);

const proseOf = (page) => readFileSync(page, 'utf8').replace(/```.*?```/gs, '');

const anchorsOf = (page) =>
  [...proseOf(page).matchAll(/^#+ (.+)/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\d _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function resolves({ page, link }) {
  const [file, anchor] = link.split('#');
  const target = file ? path.join(path.dirname(page), file) : page;
  return existsSync(target) && (!anchor || anchorsOf(target).includes(anchor));
}

test('every relative link and anchor in the Markdown files resolves', () => {
  const links = PAGES.flatMap((page) =>
    [...proseOf(page).matchAll(/(?:\]\(|src=")(?!https?:)([^)"]+)/g)].map(([, link]) => ({
      page,
      link,
    })),
  );
  expect(links).toContainEqual({ page: 'README.md', link: 'LICENSE' });
  expect(links.filter((link) => !resolves(link))).toEqual([]);
});
