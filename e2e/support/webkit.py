"""A WebKitGTK view, set up as react-native-webview sets up a WKWebView, driven by JSON lines."""
import json
import sys

import gi

gi.require_version("Gtk", "3.0")
gi.require_version("WebKit2", "4.1")
from gi.repository import GLib, Gtk, WebKit2

BRIDGE = "window.ReactNativeWebView = { postMessage: text => webkit.messageHandlers.app.postMessage(text) }"


def say(**message):
    print(json.dumps(message), flush=True)


def shown(view):
    window = Gtk.Window(default_width=390, default_height=844)
    window.add(view)
    window.show_all()
    return view


def evaluated(view, result):
    say(result=json.loads(view.evaluate_javascript_finish(result).to_json(0) or "null"))


def print_to(view, event, command):
    if event != WebKit2.LoadEvent.FINISHED:
        return
    settings = Gtk.PrintSettings()
    settings.set_printer("Print to File")
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_URI, command["uri"])
    settings.set(Gtk.PRINT_SETTINGS_OUTPUT_FILE_FORMAT, "pdf")
    setup = Gtk.PageSetup()
    setup.set_paper_size(Gtk.PaperSize.new_custom("sheet", "sheet", command["width"], command["height"], Gtk.Unit.POINTS))
    for side in ("top", "right", "bottom", "left"):
        getattr(setup, f"set_{side}_margin")(0, Gtk.Unit.POINTS)
    view.printing = WebKit2.PrintOperation(web_view=view, print_settings=settings, page_setup=setup)
    view.printing.connect("finished", lambda _: say(result=True))
    view.printing.print_()


def obey(source, _condition):
    line = source.readline()
    if not line:
        return Gtk.main_quit()
    command = json.loads(line)
    if "post" in command:
        event = f"window.dispatchEvent(new MessageEvent('message', {{ data: {json.dumps(command['post'])} }}))"
        page.evaluate_javascript(event, -1, None, None, None, None)
    elif "evaluate" in command:
        page.evaluate_javascript(command["evaluate"], -1, None, None, None, evaluated)
    else:
        converter = shown(WebKit2.WebView())
        converter.connect("load-changed", print_to, command)
        converter.load_html(command["html"], "about:blank")
    return True


page = shown(WebKit2.WebView())
page.get_settings().set_allow_file_access_from_file_urls(True)
content = page.get_user_content_manager()
content.register_script_message_handler("app")
content.connect("script-message-received::app", lambda _, message: say(message=message.get_js_value().to_string()))
content.add_script(WebKit2.UserScript(BRIDGE, WebKit2.UserContentInjectedFrames.TOP_FRAME, WebKit2.UserScriptInjectionTime.START))
page.load_uri(sys.argv[1])
GLib.io_add_watch(GLib.IOChannel.unix_new(0), GLib.PRIORITY_DEFAULT, GLib.IO_IN | GLib.IO_HUP, obey)
Gtk.main()
