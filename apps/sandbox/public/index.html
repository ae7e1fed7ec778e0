<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Crypto Naira sandbox</title>
        <link rel="stylesheet" href="control.css" />
        <script type="module" src="control.js"></script>
    </head>
    <body>
        <div class="phone">
            <iframe id="app" title="The phone app" allow="clipboard-write"></iframe>
        </div>
        <main>
            <header>
                <h1>Crypto Naira sandbox</h1>
                <p>
                    The phone runs the real app. This side plays the outside world. No money here is
                    real.
                </p>
                <p id="problem" class="error" role="alert"></p>
            </header>
            <section>
                <h2>Try a sale</h2>
                <ol>
                    <li>
                        Tap <b>Create account</b>. Any phone number works, such as 0803 000 0001.
                        The code arrives under Messages.
                    </li>
                    <li data-without="chains" hidden>
                        Open <b>Wallets</b>, <b>USDT</b>, <b>Receive</b>, then send coins to that
                        address on the chain, as the terminal shows.
                    </li>
                    <li data-needs="chains">
                        Open <b>Wallets</b>, <b>USDT</b>, <b>Receive</b>, then press
                        <b>Send crypto</b> here.
                    </li>
                    <li>
                        Tap <b>Sell</b> and add a bank account: any bank, and 10 digits that do not
                        end in 0000.
                    </li>
                    <li>
                        See it under Bank credits. Set Payouts to <b>failed</b> and sell again to
                        get your crypto back.
                    </li>
                </ol>
            </section>
            <section>
                <h2>Ready accounts</h2>
                <dl>
                    <dt>Tier 2, holding crypto</dt>
                    <dd>
                        <code data-demo="contact"></code> password
                        <code data-demo="password"></code> PIN <code data-demo="pin"></code>
                    </dd>
                    <dt>
                        Two managers, in the <a id="console" target="_blank">support console</a>
                    </dt>
                    <dd>
                        <code data-demo="agentEmail"></code> and
                        <code data-demo="managerEmail"></code> password
                        <code data-demo="agentPassword"></code>
                    </dd>
                </dl>
            </section>
            <section>
                <h2>Messages</h2>
                <ul
                    id="messages"
                    tabindex="0"
                    aria-label="Messages"
                    data-empty="Sign-up codes and alerts arrive here."
                ></ul>
            </section>
            <section>
                <h2>Bank credits</h2>
                <ul
                    id="payouts"
                    tabindex="0"
                    aria-label="Bank credits"
                    data-empty="Payouts that reach a bank show here."
                ></ul>
            </section>
            <section data-needs="chains">
                <h2>Send me crypto</h2>
                <form id="deposits">
                    <label
                        >Asset<select name="assetCode">
                            <option data-amount="100">USDT</option>
                            <option data-amount="100">USDC</option>
                            <option data-amount="0.002">BTC</option>
                            <option data-amount="0.04">ETH</option>
                            <option data-amount="100">BUSD</option>
                            <option data-amount="0.2">BNB</option>
                            <option data-amount="500">TRX</option>
                            <option data-amount="50" data-like="USDT" value="UNKNOWN">
                                Unknown token
                            </option>
                        </select></label
                    >
                    <label
                        >Crypto amount<input name="amount" value="100" inputmode="decimal"
                    /></label>
                    <label class="wide">Network<select name="network"></select></label>
                    <label class="wide"
                        >To address<input
                            name="address"
                            placeholder="Fills in when you first open Receive"
                            autocomplete="off"
                    /></label>
                    <button>Send crypto</button>
                    <output></output>
                </form>
            </section>
            <section>
                <h2>Fund my naira</h2>
                <form id="transfers">
                    <label class="wide"
                        >Naira amount<input name="amount" value="50,000" inputmode="decimal"
                    /></label>
                    <label class="wide"
                        >To account<input
                            name="accountNumber"
                            placeholder="Fills in when you first open Add naira"
                            autocomplete="off"
                    /></label>
                    <button>Send naira</button>
                    <output></output>
                </form>
            </section>
            <section>
                <h2>Switches</h2>
                <form>
                    <label>Payouts<select id="payout-mode"></select></label>
                    <label
                        >At<select id="payout-bank">
                            <option value="all">every bank</option>
                        </select></label
                    >
                    <label>Bills<select id="bill-mode"></select></label>
                    <label data-needs="prices"
                        >Prices<select id="price-mode">
                            <option>fixed</option>
                            <option>moving</option>
                            <option value="stale">stale (trading stops in 2 minutes)</option>
                        </select></label
                    >
                    <label data-needs="prices"
                        >The market<select data-condition="priceMovePercent">
                            <option value="0">as usual</option>
                            <option value="-10">down 10%</option>
                            <option value="-25">down 25% (halts trading)</option>
                        </select></label
                    >
                    <label
                        >The bank's float<select data-condition="floatKobo">
                            <option value="null">endless</option>
                            <option value="10000000">₦100,000</option>
                            <option value="0">empty</option>
                        </select></label
                    >
                    <label
                        >Bank and biller lists<select data-condition="listsDown">
                            <option value="false">up</option>
                            <option value="true">down</option>
                        </select></label
                    >
                    <label
                        >SMS<select data-condition="smsDown">
                            <option value="false">up</option>
                            <option value="true">down</option>
                        </select></label
                    >
                    <label
                        >Events<select data-condition="lostEventsPercent">
                            <option value="0">all arrive</option>
                            <option value="20">a fifth are lost</option>
                            <option value="100">all are lost</option>
                        </select></label
                    >
                    <p id="overrides" class="wide"></p>
                </form>
            </section>
            <section>
                <h2>Bills paid</h2>
                <ul
                    id="bills"
                    tabindex="0"
                    aria-label="Bills paid"
                    data-empty="Bills that reach a provider show here."
                ></ul>
            </section>
        </main>
    </body>
</html>
