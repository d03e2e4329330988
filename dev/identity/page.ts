// The issuer's one page: a button for each answer, which posts it to the callback as a form.
export interface Answer {
  label: string;
  fields: Record<string, string | undefined>;
}

const escaped = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function form(action: string, { label, fields }: Answer) {
  const inputs = Object.entries(fields).map(([name, value]) =>
    value ? `<input type="hidden" name="${name}" value="${escaped(value)}">` : '',
  );
  return `<form method="post" action="${escaped(action)}">
  ${inputs.join('')}<button>${escaped(label)}</button>
</form>`;
}

export const answersPage = (title: string, action: string, answers: Answer[]) => `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<link rel="icon" href="data:,">
<title>Stand-in for ${title}</title>
<style>
  body { max-width: 26rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui }
  button { width: 100%; min-height: 3rem; margin-top: 0.5rem; font: inherit }
</style>
<h1>Stand-in for ${title}</h1>
<p>Choose who to be. Nothing is sent to ${title}.</p>
${answers.map((answer) => form(action, answer)).join('\n')}
</html>`;
