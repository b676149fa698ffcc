/** Slices `items` by the request's `page` and `size`, and maps the slice with `presentItem`. */
const createPage = (request, items, presentItem = item => item) => {
  const page = Number(request.query.page ?? 1);
  const size = Number(request.query.size ?? 20);
  return {
    items: items
      .slice((page - 1) * size, page * size)
      .map(item => presentItem(item)),
    page,
    size,
    totalCount: items.length,
  };
};

module.exports = {createPage};
