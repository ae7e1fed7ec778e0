* {
    box-sizing: border-box;
}
body {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: 28px;
    margin: 0;
    padding: 20px;
    background: #f8fafc;
    color: #0f172a;
    font:
        14px/1.45 Inter,
        system-ui,
        sans-serif;
}
.phone {
    width: min(410px, 100%);
    height: clamp(600px, 100vh - 40px, 864px);
    overflow: hidden;
    border: 10px solid #0f172a;
    border-radius: 40px;
}
iframe {
    width: 100%;
    height: 100%;
    border: 0;
}
main {
    display: grid;
    flex: 1 1 280px;
    min-width: 0;
    grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
    gap: 14px;
    max-width: 900px;
}
header,
.wide {
    grid-column: 1 / -1;
}
h1 {
    margin: 0;
    font-size: 26px;
    letter-spacing: -0.5px;
}
h2 {
    margin: 0 0 10px;
    font-size: 15px;
}
p,
dt,
small,
ul:empty {
    margin: 0;
    color: #556378;
}
a {
    color: #15803d;
}
section {
    min-width: 0;
    padding: 16px;
    border: 1px solid #e2e8f0;
    border-radius: 16px;
    background: white;
}
ol {
    margin: 0;
    padding-left: 20px;
}
ul {
    max-height: 170px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    list-style: none;
}
ul:empty::before {
    content: attr(data-empty);
}
ul li {
    padding: 8px 0;
    border-top: 1px solid #e2e8f0;
    overflow-wrap: anywhere;
}
small {
    display: block;
}
dl {
    margin: 0;
}
dd {
    margin: 2px 0 12px;
    line-height: 1.9;
}
code {
    padding: 2px 6px;
    border-radius: 6px;
    background: #f1f5f9;
    user-select: all;
}
form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: center;
    gap: 10px;
}
label {
    min-width: 0;
    color: #556378;
    font-weight: 500;
}
input,
select,
button {
    width: 100%;
    height: 44px;
    padding: 0 12px;
    border: 1px solid #cbd5e1;
    border-radius: 12px;
    background: #f8fafc;
    color: #0f172a;
    font: inherit;
}
button {
    border: 0;
    background: #15803d;
    color: white;
    font-weight: 600;
    cursor: pointer;
}
button:active {
    opacity: 0.8;
}
li button {
    width: auto;
    height: 32px;
    margin: 6px 6px 0 0;
    background: #f1f5f9;
    color: #0f172a;
}
.pill {
    float: right;
    padding: 1px 10px;
    border-radius: 99px;
    background: #fee2e2;
    color: #b91c1c;
    font-size: 12px;
    font-weight: 600;
}
.pill.paid {
    background: #dcfce7;
    color: #15803d;
}
.pill.pending {
    background: #fef3c7;
    color: #92400e;
}
.error {
    color: #b91c1c;
}
@media (min-width: 800px) {
    body {
        flex-wrap: nowrap;
        height: 100vh;
        overflow: clip;
    }
    .phone {
        flex: none;
        height: min(100%, 864px);
    }
    main {
        max-height: 100%;
        overflow-y: auto;
        grid-auto-rows: max-content;
    }
}
