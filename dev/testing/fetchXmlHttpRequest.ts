/** The part of XMLHttpRequest that the app uses, on the global `fetch`, for Node. */
export class FetchXmlHttpRequest {
  readonly upload = {};
  private readonly headers = {};
  private readonly controller = new AbortController();

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getResponseHeader(name) {
    return this.response.headers.get(name);
  }

  abort() {
    this.controller.abort();
  }

  async send(body) {
    const { method, url, headers, controller } = this;
    try {
      const request = new Request(url, { method, headers, body });
      this.response = await fetch(request, { signal: controller.signal });
      this.status = this.response.status;
      this.responseText = await this.response.text();
    } catch {
      return controller.signal.aborted ? this.onabort() : this.onerror();
    }
    this.onload();
  }
}
