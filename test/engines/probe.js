/* global addEventListener, document, window, DataTransfer, FileReader, HTMLAnchorElement, HTMLInputElement */

// Runs in the page before the app, and gives both drivers what only some have.
{
  // Kept in storage, so that one thrown just before a reload is not lost.
  const faults = () => JSON.parse(localStorage.faults ?? '[]');
  const keep = fault => {
    localStorage.faults = JSON.stringify([...faults(), `${fault}\n${fault?.stack ?? ''}`]);
  };
  addEventListener('error', event => keep(event.error ?? event.message));
  addEventListener('unhandledrejection', event => keep(event.reason));

  // The wall clock stands where it was put, while timers and animations run on.
  const now = () => Date.parse(`2027-01-07T${localStorage.time ?? '10:00'}Z`);
  window.Date = new Proxy(Date, {
    construct: (Real, given, Kind) => Reflect.construct(Real, given.length ? given : [now()], Kind),
  });
  Date.now = now;

  // WebKit's driver cannot answer the system's dialogs for saving and choosing a file.
  const downloads = [];
  HTMLAnchorElement.prototype.click = function () {
    downloads.push(this);
  };
  HTMLInputElement.prototype.click = () => {};

  /** Tabs and screens that are out of view keep their elements. */
  function find(id) {
    const element = [...document.querySelectorAll(`[data-testid="${id}"]`)].find(each =>
      each.checkVisibility({ visibilityProperty: true }),
    );
    if (!element) throw new Error(`${id} is not shown`);
    return element;
  }

  function centreOf(element) {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [x + width / 2, y + height / 2].map(Math.round);
  }

  window.probe = {
    find,
    textOf: id => find(id).textContent,
    pageText: () => document.body.innerText,
    selectText: id => find(id).select(),
    setClock: time => void (localStorage.time = time),

    /** Throws while the element is moving, covered or disabled. */
    async placeToTap(id) {
      const element = find(id);
      element.scrollIntoView({ block: 'nearest' });
      const before = centreOf(element);
      await new Promise(resolve => setTimeout(resolve, 100));
      const place = centreOf(element);
      const isReached = element.contains(document.elementFromPoint(...place));
      if (String(place) !== String(before) || !isReached || element.ariaDisabled === 'true')
        throw new Error(`${id} cannot be tapped`);
      return place;
    },

    takeFaults() {
      const taken = faults();
      delete localStorage.faults;
      return taken;
    },

    async takeDownload() {
      const link = downloads.shift();
      if (!link) throw new Error('Nothing was downloaded');
      const reader = new FileReader();
      reader.readAsDataURL(await (await fetch(link.href)).blob());
      await new Promise(resolve => (reader.onload = resolve));
      return { name: link.download, base64: reader.result.split('base64,')[1] };
    },

    chooseFile(name, base64) {
      const chooser = document.querySelector('input[type=file]');
      if (!chooser) throw new Error('No file was asked for');
      const chosen = new DataTransfer();
      chosen.items.add(new File([Uint8Array.fromBase64(base64)], name));
      chooser.files = chosen.files;
      chooser.dispatchEvent(new Event('change'));
    },
  };
}
